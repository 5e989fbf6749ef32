// A matrix is 3 × 3 numbers in row-major order: a projective transform of the plane, or a linear one of colors.
import { convertToRadians } from './angles';

export function createScaleMatrix(scaleX, scaleY) {
    return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}

export function createDiagonalMatrix([first, second, third]) {
    return [first, 0, 0, 0, second, 0, 0, 0, third];
}

export function createTranslationMatrix(x, y) {
    return [1, 0, x, 0, 1, y, 0, 0, 1];
}

export function createRotationMatrix(clockwiseDeg) {
    const radians = convertToRadians(clockwiseDeg);
    return [Math.cos(radians), -Math.sin(radians), 0, Math.sin(radians), Math.cos(radians), 0, 0, 0, 1];
}

function multiplyMatrices(left, right) {
    return left.map((_, index) => {
        const column = index % 3;
        const rowStart = index - column;
        return (
            left[rowStart] * right[column] +
            left[rowStart + 1] * right[column + 3] +
            left[rowStart + 2] * right[column + 6]
        );
    });
}

/** Returns the matrix that applies `matrices` from first to last. */
export function chainMatrices(...matrices) {
    return matrices.reduce((first, second) => multiplyMatrices(second, first));
}

export function invertMatrix([a, b, c, d, e, f, g, h, i]) {
    const adjugate = [
        [e * i - f * h, c * h - b * i, b * f - c * e],
        [f * g - d * i, a * i - c * g, c * d - a * f],
        [d * h - e * g, b * g - a * h, a * e - b * d],
    ].flat();
    const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
    return adjugate.map((value) => value / determinant);
}

export function transformPoint(matrix, { x, y }) {
    'worklet';
    const divisor = matrix[6] * x + matrix[7] * y + matrix[8];
    return {
        x: (matrix[0] * x + matrix[1] * y + matrix[2]) / divisor,
        y: (matrix[3] * x + matrix[4] * y + matrix[5]) / divisor,
    };
}
