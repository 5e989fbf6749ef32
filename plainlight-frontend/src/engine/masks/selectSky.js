// The sky is the smooth regions above the skyline that look like one, the clouds between them, and the gaps in trees
// and buildings through which its color shows.
import maxBy from 'lodash/maxBy';
import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';
import { addSkyGaps, SILHOUETTE_RATIO } from './addSkyGaps';
import {
    filterCells,
    floodCells,
    forEachBatch,
    INSIDE,
    listAllNeighbors,
    listBoundaryCells,
    listHoles,
    OUTSIDE,
    POROUS,
    setCells,
} from './cellGrid';
import { findSkyline, MAX_SMOOTH_ROUGHNESS } from './findSkyline';

const MAX_CLOUD_ROUGHNESS = 0.94;
// As fractions of the luma. Even clouds vary less from side to side than a blurred background does.
const MAX_RELATIVE_SLOPES = { clear: 0.02, cloudy: 0.038 };
// Areas are fractions of the photo.
const MIN_AREAS = { brightBlue: 0.0015, blueOrWhite: 0.02, anyColor: 0.1 };
// A smaller smooth region is as likely a stone as a cloud, so it counts as rough.
const MIN_REGION_CELL_COUNT = 12;
const MAX_SPECK_AREA = 0.01;
// A speck among twigs is sky, while one between open sky and rock is a snowy peak.
const ENCLOSURE_WEIGHTS = { [OUTSIDE]: 0, [INSIDE]: 1.12, [POROUS]: 3 };

function isGreen(red, green, blue) {
    return green > blue + 25 && green > red + 4;
}

function isBlue({ red, green, blue }) {
    return blue > 60 && blue > red + 12 && blue > green - 4;
}

/** Returns the `area` of the cells `indexes`, and their mean `red`, `green`, `blue`, `luma` and `slope`. */
function describeRegion({ colors, luma, slope }, indexes) {
    let red = 0;
    let green = 0;
    let blue = 0;
    let lumaSum = 0;
    let slopeSum = 0;
    const count = indexes.length;
    for (let position = 0; position < count; position++) {
        const index = indexes[position];
        red += colors[index * 4];
        green += colors[index * 4 + 1];
        blue += colors[index * 4 + 2];
        lumaSum += luma[index];
        slopeSum += slope[index];
    }
    return {
        indexes,
        area: count / luma.length,
        red: red / count,
        green: green / count,
        blue: blue / count,
        luma: lumaSum / count,
        slope: slopeSum / count,
    };
}

/** Returns a plane that is 0 at the smooth cells above the skyline, except the green ones, and 1 elsewhere. */
function* findExcludedCells({ width, colors }, { skyline, roughness }) {
    const isExcluded = new Uint8Array(roughness.length).fill(1);
    yield* forEachBatch(Math.max(...skyline) * width, (start, end) => {
        for (let index = start; index < end; index++) {
            if (
                index < skyline[index % width] * width &&
                roughness[index] < MAX_SMOOTH_ROUGHNESS &&
                !isGreen(colors[index * 4], colors[index * 4 + 1], colors[index * 4 + 2])
            ) {
                isExcluded[index] = 0;
            }
        }
    });
    return isExcluded;
}

/** Returns the connected regions of smooth cells above the skyline. */
function* listSmoothRegions(cells, outline) {
    const isBlocked = yield* findExcludedCells(cells, outline);
    function enterCell(index) {
        isBlocked[index] = 1;
        return true;
    }
    const regions = [];
    for (let index = isBlocked.indexOf(0); index >= 0; index = isBlocked.indexOf(0, index)) {
        enterCell(index);
        regions.push(describeRegion(cells, yield* floodCells(cells, [index], isBlocked, enterCell)));
    }
    return regions;
}

/** The less its color says, the larger a region must be. */
function isPlausibleSky(region, photoLuma) {
    const { area, slope, luma, red, green, blue } = region;
    const isDullBrown = blue < 0.7 * red && luma < 1.25 * photoLuma;
    const canBeCloudy = area > MIN_AREAS.anyColor && !isDullBrown;
    const isDeepRed = red > 2 * green + 15;
    if (isDeepRed || slope / (luma + 20) > (canBeCloudy ? MAX_RELATIVE_SLOPES.cloudy : MAX_RELATIVE_SLOPES.clear)) {
        return false;
    }
    if (isBlue(region)) {
        return area > (blue > 1.5 * photoLuma ? MIN_AREAS.brightBlue : MIN_AREAS.blueOrWhite);
    }
    const isWhite = luma > Math.max(150, 1.3 * photoLuma) && Math.max(red, green) < blue + 15;
    return area > (isWhite ? MIN_AREAS.blueOrWhite : MIN_AREAS.anyColor);
}

/** Tells whether `region`, which sharp edges separate from `sky`, is more of it or a cloud, rather than an object. */
function belongsToSky(region, sky) {
    const relativeBrightness = Math.max(region.red, region.blue, 1) / Math.max(sky.red, sky.blue, 1);
    if (isBlue(region)) {
        return relativeBrightness > 0.75 || region.blue - region.red > 60;
    }
    const extraWarmth = region.red - region.blue - Math.max(0, sky.red - sky.blue);
    const isGlow = relativeBrightness > 1.1 && (region.luma > 190 || sky.red > sky.blue);
    return relativeBrightness > 0.8 && relativeBrightness < 2.5 && (extraWarmth < 35 || isGlow);
}

/** Labels the rough cells above the skyline, unless they are too sharp or too dark for a cloud. */
function* addCloudEdges(cells, { skyline, roughness }, labels) {
    const { width, darkest, colors } = cells;
    const getBrightness = (plane, index) => Math.max(plane[index * 4], plane[index * 4 + 2]);
    // For each added cell, the brightness of the smooth sky where its path began.
    const skyBrightnesses = new Uint8Array(labels.length);
    const startIndexes = yield* filterCells(
        yield* listBoundaryCells(cells, labels),
        (index) => labels[index] === INSIDE,
    );
    yield* floodCells(cells, startIndexes, labels, (index, fromIndex) => {
        if (index >= skyline[index % width] * width) {
            return false;
        }
        const skyBrightness = skyBrightnesses[fromIndex] || getBrightness(colors, fromIndex);
        const isSoftEdge = roughness[index] >= MAX_SMOOTH_ROUGHNESS && roughness[index] < MAX_CLOUD_ROUGHNESS;
        if (!isSoftEdge || getBrightness(darkest, index) < SILHOUETTE_RATIO * skyBrightness) {
            return false;
        }
        labels[index] = INSIDE;
        skyBrightnesses[index] = skyBrightness;
        return true;
    });
}

/** Labels the bright specks that the sky mostly surrounds, which would glare once it is darkened. */
function* addSpecks(cells, sky, labels) {
    const isBright = (index) => cells.luma[index] > SILHOUETTE_RATIO * sky.luma;
    for (const speck of yield* listHoles(cells, labels, MAX_SPECK_AREA * labels.length, isBright)) {
        const neighbors = yield* listAllNeighbors(cells, speck);
        const rim = neighbors.filter((index) => labels[index] !== OUTSIDE || !isBright(index));
        const isEnclosed = meanBy(rim, (index) => ENCLOSURE_WEIGHTS[labels[index]]) >= 1;
        if (isEnclosed && belongsToSky(describeRegion(cells, speck), sky)) {
            setCells(labels, speck, INSIDE);
        }
    }
}

/** Returns the label of each cell, or null if the photo shows no sky. */
export function* selectSky(cells) {
    const outline = yield* findSkyline(cells);
    const photoLuma = mean(cells.luma);
    const [regions, tinyRegions] = partition(
        yield* listSmoothRegions(cells, outline),
        ({ indexes }) => indexes.length >= MIN_REGION_CELL_COUNT,
    );
    tinyRegions.forEach(({ indexes }) => setCells(outline.roughness, indexes, 2 * MAX_SMOOTH_ROUGHNESS));
    const candidates = regions.filter((region) => isPlausibleSky(region, photoLuma));
    if (candidates.length === 0) {
        return null;
    }
    const sky = maxBy(candidates, 'area');
    const labels = new Uint8Array(cells.luma.length);
    regions.filter((region) => belongsToSky(region, sky)).forEach(({ indexes }) => setCells(labels, indexes, INSIDE));
    yield* addCloudEdges(cells, outline, labels);
    // Where trees hide nearly all of the sky, the skyline says nothing about the horizon.
    const minHorizonRow = sky.area < MIN_AREAS.blueOrWhite ? cells.height / 2 : 0;
    yield* addSkyGaps(cells, outline.roughness, Math.max(minHorizonRow, ...outline.skyline), labels);
    yield* addSpecks(cells, sky, labels);
    return labels;
}
