import { planFrame, scalePlan } from '../../engine/frames/planFrame';
import { getLongEdge, getOutputSize, limitSize } from '../../engine/geometry';
import { describeEntry } from './describeEntry';

/**
 * Returns `{width, height, isReduced, framePlan?}` for an export of at most `longEdge` pixels, null meaning full size.
 * `isReduced` tells that the device's memory allows less than was requested.
 */
export async function planExport({ decoder, loadTypesetter }, { entries, frame }, longEdge) {
    const fullSize = frame
        ? planFrame(entries.map(describeEntry), frame, await loadTypesetter())
        : getOutputSize(entries[0].photo, entries[0].edit);
    const bitmapSizes = [fullSize, ...entries.map((entry) => entry.photo)];
    const maxScale = Math.min(...bitmapSizes.map((size) => decoder.getMaxLongEdge(size) / getLongEdge(size)));
    const requestedScale = Math.min(1, (longEdge ?? Infinity) / getLongEdge(fullSize));
    const scale = Math.min(requestedScale, maxScale);
    return {
        ...limitSize(fullSize, getLongEdge(fullSize) * scale),
        isReduced: scale < requestedScale,
        framePlan: frame && scalePlan(fullSize, scale),
    };
}
