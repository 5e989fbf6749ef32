import clamp from 'lodash/clamp';
import times from 'lodash/times';

const INK_COLOR = '#EDA744';
const BARCODE_COLOR = '#B9772C';

// Lengths are in millimetres of film.
const FONT_SIZE = 1.2;
const SMALL_FONT_SIZE = 0.8;
const TOP_BASELINE = 1.42;
const BOTTOM_BASELINE = 0.55;
const MAX_HALF_FRAME_LENGTH = 20;
const NUMBER_LENGTH = 6;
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

/** Plans the text above `cell`: the title or a film name, then the exposure where both fit. */
export function planTopEdgePrint(strip, cell, { frame, mm, typesetter }) {
    const box = { x: cell.x, width: cell.width, baseline: strip.y + TOP_BASELINE * mm };
    const fullSizeName = createLine(frame.title || 'PLAINLIGHT', mm, box);
    const fittingFontSize = (FONT_SIZE * cell.width) / typesetter.measureWidth(fullSizeName);
    const name = { ...fullSizeName, fontSize: clamp(fittingFontSize, SMALL_FONT_SIZE, FONT_SIZE) * mm };
    if (!cell.photo.details.exposure) {
        return [name];
    }
    const exposure = createLine(cell.photo.details.exposure, mm, {
        ...box,
        align: 'right',
        fontSize: SMALL_FONT_SIZE * mm,
        letterSpacing: 0.04,
    });
    const requiredWidth = typesetter.measureWidth(name) + TEXT_GAP * mm + typesetter.measureWidth(exposure);
    return requiredWidth <= cell.width ? [name, exposure] : [name];
}
