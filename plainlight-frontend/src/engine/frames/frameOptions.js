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

/** A selection is split into frames of one layout, and must fill the last of them. */
export function isLayoutAvailable(layout, selectedCount) {
    return selectedCount % LAYOUTS[layout].photoCount === 0;
}

/** Returns the frame that was last exported, in a layout that suits a selection of `selectedCount` photos. */
export function getInitialFrame(rememberedFrame, selectedCount) {
    const frame = { ...DEFAULT_FRAME, ...rememberedFrame, isTransposed: false };
    const collageLayout = selectedCount > 1 && findKey(LAYOUTS, { photoCount: selectedCount });
    const singleLayout = LAYOUTS[frame.layout].photoCount === 1 ? frame.layout : DEFAULT_FRAME.layout;
    return { ...frame, layout: collageLayout || singleLayout };
}
