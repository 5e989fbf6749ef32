import chunk from 'lodash/chunk';
import findKey from 'lodash/findKey';

/** The built-in frames, by style. `paddingPct` is the border width, in percent of the photo area's short edge. */
export const FRAMES = {
    white: { id: 'white-border', style: 'white', paddingPct: 4, showExif: false },
    film: { id: 'film-strip', style: 'film', paddingPct: 4, showExif: true },
    exif: { id: 'exif-caption', style: 'exif', paddingPct: 4, showExif: true },
};

/** `aspectRatio` pads the frame to that width / height. `photoCount` photos share one frame. */
export const LAYOUTS = {
    fit: { label: 'Fit', photoCount: 1 },
    square: { label: '1:1', photoCount: 1, aspectRatio: 1 },
    portrait: { label: '4:5', photoCount: 1, aspectRatio: 4 / 5 },
    story: { label: '9:16', photoCount: 1, aspectRatio: 9 / 16 },
    pair: { label: 'Pair', photoCount: 2, canTranspose: true },
    strip: { label: 'Strip', photoCount: 3, canTranspose: true },
    grid: { label: 'Grid', photoCount: 4, columnCount: 2 },
};

/** `isTransposed` switches a pair or strip between a row and a column. `title` is the user's own line. */
export const DEFAULT_FRAME = {
    ...FRAMES.white,
    layout: 'fit',
    borderColor: 'white',
    isTransposed: false,
    title: '',
};

export const BORDER_PALETTES = {
    white: { background: '#FFFFFF', primaryText: '#1A1A1A', secondaryText: '#707070' },
    black: { background: '#000000', primaryText: '#F2F2F2', secondaryText: '#9A9A9A' },
};

function findLayout(photoCount) {
    return findKey(LAYOUTS, { photoCount });
}

/**
 * Splits a selection into the `{photoIds, frame}` of each file. The photos that are left over share the last frame, in
 * the layout for their number.
 */
export function splitIntoFrames(photoIds, frame) {
    const { photoCount } = LAYOUTS[frame.layout];
    return chunk(photoIds, photoCount).map((ids) => ({
        photoIds: ids,
        frame: ids.length === photoCount ? frame : { ...frame, layout: findLayout(ids.length) },
    }));
}

/**
 * Returns the frame that was last exported, in a layout that suits a selection of `selectedCount` photos. Its line
 * described that photo, so only the user's `signature` is filled in.
 */
export function getInitialFrame(rememberedFrame, selectedCount, signature = '') {
    const frame = { ...DEFAULT_FRAME, ...rememberedFrame, isTransposed: false, title: signature };
    const collageLayout = selectedCount > 1 && findLayout(selectedCount);
    const singleLayout = LAYOUTS[frame.layout].photoCount === 1 ? frame.layout : DEFAULT_FRAME.layout;
    return { ...frame, layout: collageLayout || singleLayout };
}
