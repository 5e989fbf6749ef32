import memoize from 'lodash/memoize';

// Text is laid out at one size and scaled by the canvas, so a preview and an export truncate at the same character.
const LAYOUT_FONT_SIZE = 100;
const UNLIMITED_WIDTH = 1e6;
// Skia rounds the layout width down, which would truncate a line that fits exactly.
const LAYOUT_WIDTH_TOLERANCE = 2;
const UNASSIGNED_CHARACTER = '\u{50000}';
// A code point, with the joiners and variation selectors that follow it and have no glyph of their own.
const CHARACTER_PATTERN = /.(?:\u200C|\u200D|\uFE0E|\uFE0F)*/gu;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/**
 * Measures and draws single lines of text. `typefacesByWeight` is `{regular, bold}`. A line is
 * `{text, weight, fontSize, letterSpacing?}`, with `letterSpacing` in em.
 */
export function createTypesetter(Skia, typefacesByWeight) {
    const fontProvider = Skia.TypefaceFontProvider.Make();
    Object.entries(typefacesByWeight).forEach(([weight, typeface]) => fontProvider.registerFont(typeface, weight));
    const builder = Skia.ParagraphBuilder.Make({ maxLines: 1, ellipsis: '…', disableHinting: true }, fontProvider);

    function buildParagraph({ text, weight, letterSpacing = 0 }, maxWidth, color) {
        builder.reset();
        builder.pushStyle({
            color,
            fontFamilies: [weight],
            fontSize: LAYOUT_FONT_SIZE,
            letterSpacing: letterSpacing * LAYOUT_FONT_SIZE,
        });
        const paragraph = builder.addText(text).build();
        paragraph.layout(maxWidth);
        return paragraph;
    }

    const getLineMetrics = memoize(
        (line) => {
            const paragraph = buildParagraph(line, UNLIMITED_WIDTH, Skia.Color('black'));
            const [metrics] = paragraph.getLineMetrics();
            paragraph.dispose();
            return metrics;
        },
        ({ text, weight, letterSpacing }) => [weight, letterSpacing, text].join(),
    );

    // Skia falls back to the system's fonts but does not report when that fails. A line takes its ascent and descent
    // from the font that was chosen, so a character that no font has measures like an unassigned one.
    function hasFallbackGlyph(character) {
        const actual = getLineMetrics({ text: character, weight: 'regular' });
        const missing = getLineMetrics({ text: UNASSIGNED_CHARACTER, weight: 'regular' });
        return actual.ascent !== missing.ascent || actual.descent !== missing.descent;
    }

    function isPrintable(character) {
        const [glyphId] = typefacesByWeight.regular.getGlyphIDs(character);
        return glyphId > 0 || hasFallbackGlyph(character);
    }

    function splitCharacters(text) {
        const singleLine = text.normalize('NFC').replace(/[\s\0-\x1F]/g, ' ');
        return singleLine.match(CHARACTER_PATTERN) ?? [];
    }

    function drawLine(canvas, line, color) {
        const scale = line.fontSize / LAYOUT_FONT_SIZE;
        const maxWidth = line.width / scale;
        const paragraph = buildParagraph(line, maxWidth + LAYOUT_WIDTH_TOLERANCE, color);
        const { width, baseline } = getLineMetrics(line);
        canvas.save();
        canvas.translate(line.x, line.baseline);
        canvas.scale(scale, scale);
        paragraph.paint(canvas, Math.max(0, maxWidth - width) * ALIGNMENT_FRACTIONS[line.align], -baseline);
        canvas.restore();
        paragraph.dispose();
    }

    return {
        /** Draws `line` aligned within `line.width` from `line.x`, with an ellipsis if it is wider. */
        drawLine,
        measureWidth: (line) => (getLineMetrics(line).width * line.fontSize) / LAYOUT_FONT_SIZE,
        hasUnprintable: (text) => !splitCharacters(text).every(isPrintable),
        /** Drops the characters that would draw as missing-glyph boxes, and collapses white space. */
        removeUnprintable: (text) => splitCharacters(text).filter(isPrintable).join('').replace(/ +/g, ' ').trim(),
    };
}

/** Returns `loadTypesetter()`, which reads the bundled fonts on its first successful call. */
export function createTypesetterLoader({ Skia, typefaces }) {
    let typesetter = null;

    async function loadTypeface(weight) {
        const data = await Skia.Data.fromURI(await typefaces.getUri(weight));
        return Skia.Typeface.MakeFreeTypeFaceFromData(data);
    }

    return async function loadTypesetter() {
        typesetter ??= createTypesetter(Skia, {
            regular: await loadTypeface('regular'),
            bold: await loadTypeface('bold'),
        });
        return typesetter;
    };
}
