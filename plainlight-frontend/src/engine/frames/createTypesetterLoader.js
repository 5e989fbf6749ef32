import { createTypesetter } from './createTypesetter';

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
