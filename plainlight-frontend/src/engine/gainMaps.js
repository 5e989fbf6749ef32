// What renders a gain map, or shows one. photos/metadata/gainMap/gainMapMetadata.js describes a map's metadata.
import difference from 'lodash/difference';
import { ClipOp, FilterMode, MipmapMode } from './gpu/skiaEnums';
import { EDIT_STAGES, FINE_DETAIL_STAGES, OUTPUT_STAGES } from './pipeline';
import { gainMapOutput, hdrGain, hdrOverlay } from './stages/hdrGain';

const MAX_LEVEL = 255;

/** A map is too small to show fine detail. */
export const GAIN_MAP_PIPELINE = [...difference(EDIT_STAGES, FINE_DETAIL_STAGES), hdrGain, gainMapOutput];

/**
 * The render options of a gain map, beside `gainMap` and `outputMetadata`. No other render would reuse its switchable
 * program, so even a small map compiles only its active stages.
 */
export const GAIN_MAP_OPTIONS = { pipeline: GAIN_MAP_PIPELINE, variant: 'specialized' };

/** Takes the render option `gainMap`. */
export const HDR_OVERLAY_PIPELINE = [...EDIT_STAGES, hdrGain, hdrOverlay, ...OUTPUT_STAGES];

function getNeutralLevel(minStops, maxStops) {
    return Math.min(Math.round((MAX_LEVEL * Math.abs(minStops)) / (maxStops - minStops)), MAX_LEVEL - 1);
}

/**
 * Returns the metadata of one rendered map that holds all of `layers`, each a `{gainMap, edit}`. Its channels share
 * their values, so a gray map is neutral, and one of its levels stands for exactly no gain.
 */
export function planOutputMetadata(layers) {
    const listScaledValues = (name) =>
        layers.flatMap(({ gainMap, edit }) =>
            [gainMap.metadata[name]].flat().map((value) => (value * edit.hdrAmount) / 100),
        );
    const maxStops = Math.max(...listScaledValues('maxStops'));
    const neutralLevel = getNeutralLevel(Math.min(0, ...listScaledValues('minStops')), maxStops);
    const minStops = maxStops - (maxStops * MAX_LEVEL) / (MAX_LEVEL - neutralLevel);
    const [offset] = layers[0].gainMap.metadata.sdrOffset;
    const repeatForChannels = (value) => [value, value, value];
    return {
        minStops: repeatForChannels(minStops),
        maxStops: repeatForChannels(maxStops),
        gamma: repeatForChannels(1),
        sdrOffset: repeatForChannels(offset),
        hdrOffset: repeatForChannels(offset),
        minHeadroom: Math.min(...listScaledValues('minHeadroom')),
        maxHeadroom: Math.max(...listScaledValues('maxHeadroom')),
    };
}

/**
 * Returns the gain map of a frame as a raster image, which the caller disposes. `images` has a rendered map, or null,
 * for each cell of `plan`. All else has no gain.
 */
export function composeFrameGainMap(Skia, plan, images, { minStops, maxStops }) {
    const surface = Skia.Surface.Make(plan.width, plan.height);
    const canvas = surface.getCanvas();
    const level = getNeutralLevel(minStops[0], maxStops[0]);
    canvas.clear(Skia.Color(`rgb(${level}, ${level}, ${level})`));
    for (const [index, { radius, ...rect }] of plan.cells.entries()) {
        const image = images[index];
        if (image) {
            // A viewer interpolates the map, which would spread the gain of a cell's outermost pixels over the border.
            const innerRect = { x: rect.x + 1, y: rect.y + 1, width: rect.width - 2, height: rect.height - 2 };
            const imageRect = { x: 0, y: 0, width: image.width(), height: image.height() };
            canvas.save();
            canvas.clipRRect({ rect: innerRect, rx: radius, ry: radius }, ClipOp.Intersect, false);
            canvas.drawImageRectOptions(image, imageRect, rect, FilterMode.Linear, MipmapMode.None, null);
            canvas.restore();
        }
    }
    const snapshot = surface.makeImageSnapshot();
    surface.dispose();
    return snapshot;
}
