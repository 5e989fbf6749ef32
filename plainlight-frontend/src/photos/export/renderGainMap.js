// Each function here resolves to what `appendGainMap` takes, or to null if no photo has a usable map.
import clamp from 'lodash/clamp';
import { getOutputSize } from '../../edits/geometry';
import { scalePlan } from '../../engine/frames/planFrame';
import { composeFrameGainMap, GAIN_MAP_OPTIONS, planOutputMetadata } from '../../engine/gainMaps';
import { getLongEdge } from '../../utilities/sizes';

// The Ultra HDR format recommends a quarter of the photo's width and height.
const MAP_SCALE = 1 / 4;
const MIN_LONG_EDGE = 720;
const MAX_LONG_EDGE = 2048;
const ENCODE_OPTIONS = { format: 'jpeg', quality: 90 };
// At a lower quality, the edge of a cell would ring into the border.
const FRAME_ENCODE_OPTIONS = { format: 'jpeg', quality: 98 };

function getMapLongEdge(longEdge) {
    return Math.min(longEdge, clamp(Math.round(longEdge * MAP_SCALE), MIN_LONG_EDGE, MAX_LONG_EDGE));
}

export function hasHdr({ photo, edit }) {
    return Boolean(photo.isHdr) && edit.hdrAmount > 0;
}

/**
 * Renders the map for a picture of `longEdge` pixels, from `source`, which is the photo at any size. Without
 * `longEdge`, the map keeps its own resolution.
 */
export async function renderPhotoGainMap({ decoder, engine }, { photo, edit }, source, { longEdge, signal } = {}) {
    const gainMap = await decoder.openGainMap(photo, { signal });
    if (!gainMap) {
        return null;
    }
    try {
        const outputMetadata = planOutputMetadata([{ gainMap, edit }]);
        const { bytes } = await engine.renderEncoded(source, edit, {
            ...GAIN_MAP_OPTIONS,
            ...ENCODE_OPTIONS,
            longEdge: longEdge ? getMapLongEdge(longEdge) : getLongEdge(getOutputSize(gainMap.source, edit)),
            gainMap,
            outputMetadata,
            signal,
        });
        return { bytes, metadata: outputMetadata };
    } finally {
        gainMap.source.dispose();
    }
}

async function renderCellGainMap({ decoder, engine }, { photo, edit, gainMap }, options) {
    const source = await decoder.openWorkingSource(photo, { edit });
    const renderOptions = { ...GAIN_MAP_OPTIONS, ...options, gainMap };
    return engine.renderImage(source, edit, renderOptions).finally(source.dispose);
}

export async function renderFrameGainMap(services, entries, framePlan, { signal }) {
    const plan = scalePlan(framePlan, getMapLongEdge(getLongEdge(framePlan)) / getLongEdge(framePlan));
    const layers = [];
    const images = entries.map(() => null);
    try {
        for (const [index, entry] of entries.entries()) {
            const gainMap = hasHdr(entry) && (await services.decoder.openGainMap(entry.photo, { signal }));
            if (gainMap) {
                layers.push({ ...entry, gainMap, index });
            }
        }
        if (layers.length === 0) {
            return null;
        }
        const outputMetadata = planOutputMetadata(layers);
        for (const layer of layers) {
            const longEdge = getLongEdge(plan.cells[layer.index]);
            images[layer.index] = await renderCellGainMap(services, layer, { longEdge, outputMetadata, signal });
        }
        const image = composeFrameGainMap(services.Skia, plan, images, outputMetadata);
        const bytes = await services.engine.encodeImage(image, FRAME_ENCODE_OPTIONS).finally(() => image.dispose());
        return { bytes, metadata: outputMetadata };
    } finally {
        layers.forEach(({ gainMap }) => gainMap.source.dispose());
        images.forEach((image) => image?.dispose());
    }
}
