import fs from 'node:fs';
import { createTypesetter } from '../src/engine/frames/createTypesetter';

/** Returns a typesetter on the bundled fonts. CanvasKit has no system fonts to fall back to. */
export function createTestTypesetter(Skia) {
    function readTypeface(variant) {
        const bytes = fs.readFileSync(require.resolve(`@expo-google-fonts/dm-sans/${variant}/DMSans_${variant}.ttf`));
        return Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
    }
    return createTypesetter(Skia, { regular: readTypeface('400Regular'), bold: readTypeface('700Bold') });
}
