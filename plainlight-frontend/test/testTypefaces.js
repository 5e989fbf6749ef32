import fs from 'node:fs/promises';

const VARIANTS = { regular: '400Regular', bold: '700Bold' };

/** The `typefaces` adapter for Node, which serves the bundled fonts as data URIs. */
export const testTypefaces = {
    async getUri(weight) {
        const path = require.resolve(`@expo-google-fonts/dm-sans/${VARIANTS[weight]}/DMSans_${VARIANTS[weight]}.ttf`);
        return `data:font/ttf;base64,${await fs.readFile(path, 'base64')}`;
    },
};
