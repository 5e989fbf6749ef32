import times from 'lodash/times';

const FILM_NAME = 'PLAINLIGHT';
const INK_COLOR = '#EDA744';
const BARCODE_COLOR = '#B9772C';

// Lengths are in millimetres of film.
const FONT_SIZE = 1.2;
const SMALL_FONT_SIZE = 0.8;
const TOP_BASELINE = 1.42;
const BOTTOM_BASELINE = 0.55;
const MAX_HALF_FRAME_LENGTH = 20;
const NUMBER_LENGTH = 6;
const MIN_NAME_LENGTH = 8;
const TEXT_GAP = 2;
const ARROW_SIZE = 0.84;
// The tracks overlap slightly, or anti-aliasing would leave a seam between them.
const BARCODE = { trackHeight: 0.6, clockTrackTop: 1.55, dataTrackTop: 1 };

const FIRST_FRAME_NUMBER = 12;
const CLOCK_TRACK = '1111101010101010101010101010111';

function createLine(text, mm, position) {
    const style = { weight: 'bold', fontSize: FONT_SIZE * mm, letterSpacing: 0.09, color: INK_COLOR };
    return { type: 'text', text, align: 'left', ...style, ...position };
}

/**
 * Returns the data track of a DX edge barcode: start pattern, product code, half-frame number, parity, stop pattern.
 */
function encodeDataTrack(halfFrameNumber) {
    const data = `101001101100${(halfFrameNumber % 128).toString(2).padStart(7, '0')}0`;
    const parity = data.replaceAll('0', '').length % 2;
    return `101010${data}${parity}0101`;
}

function planBarcodeTrack(bits, { x, y, width, height }) {
    const bitWidth = width / bits.length;
    return [...bits.matchAll(/1+/g)].map((run) => ({
        type: 'rect',
        x: x + run.index * bitWidth,
        y,
        width: run[0].length * bitWidth,
        height,
        color: BARCODE_COLOR,
    }));
}

/** Every half frame has a number, as in "12" and "▸12A", followed by its barcode. */
function planHalfFrame(halfFrameNumber, { x, bottom, length }, mm) {
    const frameNumber = Math.floor(halfFrameNumber / 2);
    const baseline = bottom - BOTTOM_BASELINE * mm;
    const numberBox = { baseline, width: NUMBER_LENGTH * mm, align: 'center' };
    const arrowSize = ARROW_SIZE * mm;
    const number =
        halfFrameNumber % 2 === 0
            ? [createLine(`${frameNumber}`, mm, { ...numberBox, x })]
            : [
                  { type: 'arrow', x: x + arrowSize, y: baseline - arrowSize, size: arrowSize, color: INK_COLOR },
                  createLine(`${frameNumber}A`, mm, { ...numberBox, x: x + arrowSize / 2 }),
              ];
    const track = { x: x + NUMBER_LENGTH * mm, width: length - NUMBER_LENGTH * mm, height: BARCODE.trackHeight * mm };
    return [
        ...number,
        ...planBarcodeTrack(CLOCK_TRACK, { ...track, y: bottom - BARCODE.clockTrackTop * mm }),
        ...planBarcodeTrack(encodeDataTrack(halfFrameNumber), { ...track, y: bottom - BARCODE.dataTrackTop * mm }),
    ];
}

/** Plans the frame numbers and barcodes along the bottom edge of `strip`. `mm` is the size of a millimetre. */
export function planBottomEdgePrint(strip, mm) {
    const printLength = strip.width - TEXT_GAP * mm;
    const halfFrameCount = Math.ceil(printLength / (MAX_HALF_FRAME_LENGTH * mm));
    const length = printLength / halfFrameCount;
    const firstNumber = 2 * FIRST_FRAME_NUMBER + strip.index * halfFrameCount;
    return times(halfFrameCount, (index) =>
        planHalfFrame(firstNumber + index, { x: index * length, bottom: strip.y + strip.height, length }, mm),
    ).flat();
}

/** Returns `text` as a line from the left edge of `box`, scaled down if it is wider. */
function createFittedLine(text, box, { mm, typesetter }) {
    const line = createLine(text, mm, box);
    return { ...line, fontSize: line.fontSize * Math.min(1, box.width / typesetter.measureWidth(line)) };
}

/**
 * Plans the text along the top edge of `strip`. The title appears once, and may run above all of `cells`. Each cell
 * also gets the film's name and its exposure, where the text before them leaves room.
 */
export function planTopEdgePrint(strip, cells, { title, mm, typesetter }) {
    const baseline = strip.y + TOP_BASELINE * mm;
    const lines = [];
    let freeX = 0;

    function addLeftAlignedLine(text, box) {
        const line = createFittedLine(text, { ...box, baseline }, { mm, typesetter });
        lines.push(line);
        freeX = line.x + typesetter.measureWidth(line) + TEXT_GAP * mm;
    }

    if (title) {
        addLeftAlignedLine(title, { x: cells[0].x, width: cells.at(-1).x + cells.at(-1).width - cells[0].x });
    }
    for (const { photo, x, width } of cells) {
        if (x >= freeX && width >= MIN_NAME_LENGTH * mm) {
            addLeftAlignedLine(FILM_NAME, { x, width });
        }
        const style = { align: 'right', fontSize: SMALL_FONT_SIZE * mm, letterSpacing: 0.04 };
        const exposure = createLine(photo.details.exposure, mm, { x, width, baseline, ...style });
        if (exposure.text && x + width - typesetter.measureWidth(exposure) >= Math.max(x, freeX)) {
            lines.push(exposure);
        }
    }
    return lines;
}
