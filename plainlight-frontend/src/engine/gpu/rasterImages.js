import { AlphaType, BlendMode, ColorType } from './skiaEnums';

// Every supported GPU takes a texture of this size. A larger image is uploaded one subset at a time.
export const MAX_TEXTURE_EDGE = 4096;

/** Describes RGBA8 pixels. Premultiplied alpha is the surfaces' own format, so Skia copies without converting. */
export function getPixelInfo({ width, height }) {
    return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
}

export function getImageSize(image) {
    return { width: image.width(), height: image.height() };
}

export function createImageFromPixels(Skia, { pixels, width, height }, colorType = ColorType.RGBA_8888) {
    const data = Skia.Data.fromBytes(pixels);
    const image = Skia.Image.MakeImage({ ...getPixelInfo({ width, height }), colorType }, data, pixels.length / height);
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

/** `image` is an SkImage, or a large sensor image, which has its own `copyRect`. */
export function copyImageRect(Skia, image, rect) {
    if (image.copyRect) {
        return image.copyRect(rect);
    }
    const target = createRasterTarget(Skia, rect);
    try {
        target.writeImage(image, -rect.x, -rect.y);
        return target.takeSnapshot();
    } finally {
        target.dispose();
    }
}
