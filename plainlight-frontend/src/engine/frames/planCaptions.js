import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

// Lengths are in em of the caption's first line.
const CAP_HEIGHT = 0.7;
const LINE_HEIGHT = 1.45;
const VERTICAL_MARGIN = 1.7;
const SIDE_MARGIN = 1.2;
const COLUMN_GAP = 2;
const SECONDARY_FONT_SIZE = 0.86;

const MIN_FONT_SCALE = 0.72;

function joinTexts(...texts) {
    return compact(texts).join('  ·  ');
}

/** Returns the texts of the left and the right column. Later texts move up into the position of a missing one. */
function composeTwoColumns({ title, camera, lens, exposure, date }) {
    if (title) {
        return [
            [title, date],
            [exposure, joinTexts(camera, lens)],
        ];
    }
    return lens
        ? [
              [camera, lens],
              [exposure, date],
          ]
        : [[camera, date], [exposure]];
}

function composeOneColumn({ title, camera, lens, exposure, date }) {
    return [[title, joinTexts(camera, lens), joinTexts(exposure, date)]];
}

function composeOneDetailPerLine({ title, camera, lens, exposure, date }) {
    return [[title, camera, lens, exposure, date]];
}

function styleColumn(texts, fontSize, palette) {
    return texts.map((text, index) =>
        index === 0
            ? { text, weight: 'bold', fontSize, color: palette.primaryText }
            : { text, weight: 'regular', fontSize: fontSize * SECONDARY_FONT_SIZE, color: palette.secondaryText },
    );
}

function getAlignment(columnIndex, columnCount) {
    return columnCount === 1 ? 'center' : ['left', 'right'][columnIndex];
}

/**
 * Typesets `captions`, a list of `{details, width}`, in one font size and returns `{height, lines}` for each.
 * Line positions are relative to the caption's top left corner. `spacing` is the free space already around a caption.
 * Text that is too wide is first scaled down, to `minFontSize` at most, then stacked in one centered column, and
 * truncated last.
 */
export function planCaptions(captions, { minFontSize = 0, spacing, isSideBySide, palette, typesetter, ...options }) {
    const preferredFontSize = Math.max(options.preferredFontSize, minFontSize);
    const minScale = Math.max(MIN_FONT_SCALE, minFontSize / preferredFontSize);
    const inset = Math.max(0, SIDE_MARGIN * preferredFontSize - spacing);

    function getFittingScale({ columns, width }) {
        const textWidth = sumBy(columns, (texts) =>
            Math.max(...styleColumn(texts, preferredFontSize, palette).map(typesetter.measureWidth)),
        );
        return width / (textWidth + (columns.length > 1 ? COLUMN_GAP * preferredFontSize : 0));
    }

    function fitBlocks(composeColumns) {
        const blocks = captions.map(({ details, width }) => ({
            columns: composeColumns(details)
                .map(compact)
                .filter((texts) => texts.length > 0),
            width: width - 2 * inset,
        }));
        return { blocks, scale: Math.min(...blocks.map(getFittingScale)) };
    }

    // Beside another caption, a right column would read as part of that one.
    const layouts = compact([!isSideBySide && composeTwoColumns, composeOneColumn, composeOneDetailPerLine]);
    const candidates = layouts.map(fitBlocks);
    const { blocks, scale } = candidates.find((candidate) => candidate.scale >= minScale) ?? candidates.at(-1);
    const fontSize = preferredFontSize * clamp(scale, minScale, 1);
    const maxColumnCount = Math.max(...blocks.map(({ columns }) => columns.length));
    const margin = VERTICAL_MARGIN * preferredFontSize;

    return blocks.map(({ columns, width }) => {
        if (columns.length === 0) {
            return { height: 0, lines: [] };
        }
        const lineCount = Math.max(...columns.map((texts) => texts.length));
        const getBaseline = (lineIndex) => margin + (CAP_HEIGHT + lineIndex * LINE_HEIGHT) * fontSize;
        const lines = columns.flatMap((texts, columnIndex) =>
            styleColumn(texts, fontSize, palette).map((line, lineIndex) => ({
                ...line,
                x: inset,
                width,
                baseline: getBaseline(lineIndex + (lineCount - texts.length) / 2),
                align: getAlignment(columnIndex, maxColumnCount),
            })),
        );
        return { height: Math.round(getBaseline(lineCount - 1) + Math.max(0, margin - spacing)), lines };
    });
}
