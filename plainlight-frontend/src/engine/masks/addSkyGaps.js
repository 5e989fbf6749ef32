// The skyline cannot pass under a branch or into a tree. A flood follows the sky's own color there.
import {
    filterCells,
    floodCells,
    forEachBatch,
    INSIDE,
    listBoundaryCells,
    measureDistance,
    OUTSIDE,
    POROUS,
} from './cellGrid';
import { MAX_SMOOTH_ROUGHNESS } from './findSkyline';

/** What is darker than this fraction of the sky is an object, not a cloud. */
export const SILHOUETTE_RATIO = 0.6;

// In levels: how far a gap's color may be from the sky's, and the contrast of a cell that holds a twig or an edge.
const COLOR_TOLERANCE = 7;
const MIN_POROUS_CONTRAST = 16;
// The color tolerance grows by one level for this many levels of contrast within a cell.
const CONTRAST_PER_TOLERANCE_LEVEL = 25;
// In levels, by which the blue of a clear sky exceeds its red.
const MIN_CLEAR_BLUE_EXCESS = 35;
const GROUND_SAMPLE_STRIDE = 7;
// Twigs finer than a pixel tint even the lightest pixel of a cell, by up to this fraction.
const MAX_TWIG_FRACTION = 0.3;
// In levels, by which a gray sky must outshine the ground's highlights.
const MIN_LUMA_MARGINS = { gap: 10, paleTwig: 45 };
// The sky brightens toward the horizon, so a flood that gets darker than this has drifted into haze.
const MIN_LUMA_RATIO = 0.92;
const FAINT_EDGE_ROUGHNESS = 0.02;
// The flood crosses a dark trunk or tower of this fraction of the photo's width.
const MAX_OBSTACLE_WIDTH = 0.08;
// A sunlit obstacle counts this many times its width, because its shadows are as blue as the sky.
const SUNLIT_OBSTACLE_WEIGHT = 6;

/** Tells whether the lightest pixel of a cell has the color of the cell `skyIndex`, with some of its darkest mixed in. */
function hasSkyColor({ colors, lightest, darkest }, index, skyIndex, tolerance) {
    let lightSquare = 0;
    let darkSquare = 1;
    let product = 0;
    for (let channel = 0; channel < 3; channel++) {
        const skyLevel = colors[skyIndex * 4 + channel];
        const light = lightest[index * 4 + channel] - skyLevel;
        const dark = darkest[index * 4 + channel] - skyLevel;
        lightSquare += light * light;
        darkSquare += dark * dark;
        product += light * dark;
    }
    const twigFraction = Math.max(0, Math.min(MAX_TWIG_FRACTION, product / darkSquare));
    const squaredResidual = lightSquare - twigFraction * (2 * product - twigFraction * darkSquare);
    return squaredResidual < 3 * tolerance * tolerance;
}

/** Returns the luma that only a twelfth of the unselected cells exceed. */
function measureGroundHighlights({ luma }, labels) {
    const samples = [0];
    for (let index = 0; index < labels.length; index += GROUND_SAMPLE_STRIDE) {
        if (labels[index] === OUTSIDE) {
            samples.push(luma[index]);
        }
    }
    return Uint8Array.from(samples).sort()[Math.floor((samples.length * 11) / 12)];
}

function* findOpenSky(labels, roughness) {
    const isOpenSky = new Uint8Array(labels.length);
    yield* forEachBatch(labels.length, (start, end) => {
        for (let index = start; index < end; index++) {
            if (labels[index] === INSIDE && roughness[index] < MAX_SMOOTH_ROUGHNESS) {
                isOpenSky[index] = 1;
            }
        }
    });
    return isOpenSky;
}

/** Labels the cells above `horizonRow` in which the sky shows. */
export function* addSkyGaps(cells, roughness, horizonRow, labels) {
    const { width, luma, lightest, darkest } = cells;
    const maxObstacleWidth = MAX_OBSTACLE_WIDTH * width;
    const groundHighlightLuma = measureGroundHighlights(cells, labels);
    const isOpenSky = yield* findOpenSky(labels, roughness);
    // For each visited cell: the nearest cell of pure sky, the luma of the open sky where its path began, and the
    // width of the obstacle since the sky last showed.
    const skyIndexes = new Int32Array(labels.length);
    const openSkyLumas = new Uint8Array(labels.length);
    const obstacleWidths = new Uint8Array(labels.length).fill(255);

    function classifyCell(index, fromIndex) {
        const contrast = measureDistance(lightest, index, darkest, index);
        const tolerance = COLOR_TOLERANCE + contrast / CONTRAST_PER_TOLERANCE_LEVEL;
        if (!hasSkyColor(cells, index, skyIndexes[fromIndex], tolerance)) {
            return OUTSIDE;
        }
        // The color of a gray sky tells little where walls or snow are about as bright.
        const isClearBlue = lightest[index * 4 + 2] > lightest[index * 4] + MIN_CLEAR_BLUE_EXCESS;
        const lumaMargin = isClearBlue ? Infinity : luma[skyIndexes[fromIndex]] - groundHighlightLuma;
        if (contrast >= MIN_POROUS_CONTRAST) {
            const hasSilhouette = darkest[index * 4 + 1] < SILHOUETTE_RATIO * openSkyLumas[fromIndex];
            return lumaMargin > (hasSilhouette ? MIN_LUMA_MARGINS.gap : MIN_LUMA_MARGINS.paleTwig) ? POROUS : OUTSIDE;
        }
        if (obstacleWidths[fromIndex] > 0 && lumaMargin <= MIN_LUMA_MARGINS.gap) {
            return OUTSIDE;
        }
        // Under even a faint edge of the skyline lies hazy land or calm water, whatever its color.
        const isPastEdge = roughness[fromIndex] + roughness[index] > FAINT_EDGE_ROUGHNESS;
        const isUnderSkyline = isPastEdge && isOpenSky[fromIndex] && index === fromIndex + width;
        return !isUnderSkyline && luma[index] > MIN_LUMA_RATIO * openSkyLumas[fromIndex] ? INSIDE : OUTSIDE;
    }

    function enterCell(index, fromIndex) {
        const isSilhouette = luma[index] < SILHOUETTE_RATIO * openSkyLumas[fromIndex];
        const obstacleWidth = obstacleWidths[fromIndex] + (isSilhouette ? 1 : SUNLIT_OBSTACLE_WEIGHT);
        if (obstacleWidth >= obstacleWidths[index] || index >= horizonRow * width) {
            return false;
        }
        const label = classifyCell(index, fromIndex);
        // Below a dark shore lies the sky's reflection, so no obstacle is crossed downward.
        if (label === OUTSIDE && (index === fromIndex + width || obstacleWidth > maxObstacleWidth)) {
            return false;
        }
        labels[index] ||= label;
        skyIndexes[index] = label === INSIDE ? index : skyIndexes[fromIndex];
        openSkyLumas[index] = openSkyLumas[fromIndex];
        obstacleWidths[index] = label === OUTSIDE ? obstacleWidth : 0;
        return true;
    }

    const startIndexes = yield* filterCells(yield* listBoundaryCells(cells, isOpenSky), (index) => isOpenSky[index]);
    for (const index of startIndexes) {
        skyIndexes[index] = index;
        openSkyLumas[index] = luma[index];
        obstacleWidths[index] = 0;
    }
    yield* floodCells(cells, startIndexes, isOpenSky, enterCell);
}
