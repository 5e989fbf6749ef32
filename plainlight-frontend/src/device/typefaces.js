import { Asset } from 'expo-asset';
import { fontAssets, fontFamilies } from '../styles/theme';

export const typefaces = {
    /** Returns a URI that Skia can read for the bundled font of `weight`: 'regular' or 'bold'. */
    async getUri(weight) {
        const asset = await Asset.fromModule(fontAssets[fontFamilies[weight]]).downloadAsync();
        return asset.localUri;
    },
};
