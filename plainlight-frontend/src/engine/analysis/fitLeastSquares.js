// Levenberg-Marquardt with box constraints. Each evaluation is a render, so the solver is asynchronous and
// cancellable, and takes finite differences wide enough to rise above 8-bit quantisation.
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { Matrix, solve } from 'ml-matrix';
import { yieldToEventLoop } from '../../utilities/abort';

const DAMPING_FACTORS = [1e-4, 1e-2, 0.3, 3];
const MIN_DIAGONAL = 1e-9;

function computeCost(residuals) {
    return sumBy(residuals, (residual) => residual * residual);
}

function computeDotProduct(first, second) {
    let total = 0;
    for (let index = 0; index < first.length; index++) {
        total += first[index] * second[index];
    }
    return total;
}

function computeJacobianColumn({ variables, computeResiduals }, { values, residuals }, index) {
    const { delta, max } = variables[index];
    const signedDelta = values[index] + delta > max ? -delta : delta;
    const shiftedValues = [...values];
    shiftedValues[index] += signedDelta;
    const derivatives = computeResiduals(shiftedValues).map(
        (residual, row) => (residual - residuals[row]) / signedDelta,
    );
    return { index, derivatives, gradient: computeDotProduct(derivatives, residuals) };
}

function findBetterEstimate({ variables, computeResiduals }, { values, residuals }, columns) {
    // A variable that the gradient pushes against its bound is frozen, or it would distort the step of the others.
    const freeColumns = columns.filter(({ index, gradient }) =>
        gradient > 0 ? values[index] > variables[index].min : values[index] < variables[index].max,
    );
    if (freeColumns.length === 0) {
        return null;
    }
    const normalMatrix = new Matrix(
        freeColumns.map((first) =>
            freeColumns.map((second) => computeDotProduct(first.derivatives, second.derivatives)),
        ),
    );
    const gradients = Matrix.columnVector(freeColumns.map(({ gradient }) => gradient));
    for (const dampingFactor of DAMPING_FACTORS) {
        const damping = Matrix.diag(normalMatrix.diag().map((value) => value * dampingFactor + MIN_DIAGONAL));
        const steps = solve(damping.add(normalMatrix), gradients).to1DArray();
        const nextValues = [...values];
        freeColumns.forEach(({ index }, row) => {
            nextValues[index] = clamp(values[index] - steps[row], variables[index].min, variables[index].max);
        });
        const nextResiduals = computeResiduals(nextValues);
        if (computeCost(nextResiduals) < computeCost(residuals)) {
            return { values: nextValues, residuals: nextResiduals };
        }
    }
    return null;
}

/**
 * Returns the values that minimise the sum of squares of `computeResiduals(values)`.
 * Each variable is `{initialValue, min, max, delta}`, where `delta` is its finite-difference step.
 */
export async function fitLeastSquares(problem, { iterationCount, signal, onProgress }) {
    const { variables, computeResiduals } = problem;
    const initialValues = variables.map(({ initialValue }) => initialValue);
    let estimate = { values: initialValues, residuals: computeResiduals(initialValues) };
    for (let iteration = 0; iteration < iterationCount; iteration++) {
        await yieldToEventLoop(signal);
        const columns = variables.map((_, index) => computeJacobianColumn(problem, estimate, index));
        const betterEstimate = findBetterEstimate(problem, estimate, columns);
        if (!betterEstimate) {
            break;
        }
        estimate = betterEstimate;
        onProgress?.((iteration + 1) / iterationCount);
    }
    return estimate.values;
}
