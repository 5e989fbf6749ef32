import { AlphaType, BlendMode, ColorType } from './skiaEnums';

const BYTES_PER_PIXEL = 4;

/** Describes RGBA8 pixels. Premultiplied alpha is the surfaces' own format, so Skia copies without converting. */
export function getPixelInfo({ width, height }) {
    return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
}

export function getImageSize(image) {
    return { width: image.width(), height: image.height() };
}

export function createImageFromPixels(Skia, { pixels, width, height }) {
    const data = Skia.Data.fromBytes(pixels);
    const image = Skia.Image.MakeImage(getPixelInfo({ width, height }), data, width * BYTES_PER_PIXEL);
    data.dispose();
    if (!image) {
        throw new Error(`Could not allocate a ${width}×${height} image`);
    }
    return image;
}

/** Returns a bitmap in main memory. Unlike a GPU texture, its snapshot is valid on every thread and GPU context. */
export function createRasterTarget(Skia, { width, height }) {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) {
        throw new Error(`Could not allocate a ${width}×${height} raster surface`);
    }
    const canvas = surface.getCanvas();
    const paint = Skia.Paint();
    paint.setBlendMode(BlendMode.Src);

    return {
        canvas,
        writeImage: (image, x, y) => canvas.drawImage(image, x, y, paint),
        writeTile(tile) {
            const image = createImageFromPixels(Skia, tile);
            canvas.drawImage(image, tile.x, tile.y, paint);
            image.dispose();
        },
        takeSnapshot: () => surface.makeImageSnapshot(),
        dispose() {
            paint.dispose();
            surface.dispose();
        },
    };
}

export function copyImageRect(Skia, image, rect) {
    const target = createRasterTarget(Skia, rect);
    try {
        target.writeImage(image, -rect.x, -rect.y);
        return target.takeSnapshot();
    } finally {
        target.dispose();
    }
}
