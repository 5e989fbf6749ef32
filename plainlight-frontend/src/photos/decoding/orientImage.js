import { getUprightSize } from '../metadata/readHeader';

// For each EXIF orientation, the 2x2 matrix from stored to upright coordinates, in row-major order.
const ORIENTATION_MATRICES = {
    2: [-1, 0, 0, 1],
    3: [-1, 0, 0, -1],
    4: [1, 0, 0, -1],
    5: [0, 1, 1, 0],
    6: [0, -1, 1, 0],
    7: [0, -1, -1, 0],
    8: [0, 1, -1, 0],
};

/** Returns an upright raster image. It takes ownership of `image`. */
export function orientImage(Skia, image, orientation) {
    if (orientation === 1) {
        return image;
    }
    const { width, height } = getUprightSize({ width: image.width(), height: image.height() }, orientation);
    const [xx, xy, yx, yy] = ORIENTATION_MATRICES[orientation];
    const surface = Skia.Surface.Make(width, height);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.concat([xx, xy, xx + xy < 0 ? width : 0, yx, yy, yx + yy < 0 ? height : 0, 0, 0, 1]);
    canvas.drawImage(image, 0, 0);
    image.dispose();
    const upright = surface.makeImageSnapshot();
    surface.dispose();
    return upright;
}
