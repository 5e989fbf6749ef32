import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { premultiplyRasterSurfaces } from '../../dev/browser/premultiplyRasterSurfaces';

/** Returns the Skia API on CanvasKit's CPU backend. Shaders cost about 8 s a megapixel, so keep images near 64×48. */
export async function loadSkia() {
    global.CanvasKit ??= await initializeCanvasKit();
    premultiplyRasterSurfaces();
    return JsiSkApi(global.CanvasKit);
}
