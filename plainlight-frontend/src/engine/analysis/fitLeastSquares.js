// Levenberg-Marquardt with box constraints. Each evaluation is a render, so the solver is asynchronous and
// cancellable, reuses a Jacobian for several steps, and takes differences wide enough to exceed 8-bit quantization.
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { Matrix, solve } from 'ml-matrix';
import { buildParams, PARAMS_BY_PATH } from 'plainlight-params';
import { createTimeSlicer, throwIfAborted } from '../../utilities/abort';

const SLIDER_DELTA_FRACTION = 0.04;
const DAMPING_FACTORS = [1e-4, 0.05, 2];
/** Keeps the system solvable where a variable has no effect. */
const MIN_DIAGONAL = 1e-9;

function computeDotProduct(first, second) {
    let total = 0;
    for (let index = 0, length = first.length; index < length; index++) {
        total += first[index] * second[index];
    }
    return total;
}

function computeCost(residuals) {
    return computeDotProduct(residuals, residuals);
}

/** Returns the Jacobian at `values` as one array of derivatives for each variable. */
async function computeJacobian({ variables, computeResiduals }, values, onColumn) {
    const residuals = computeResiduals(values);
    const columns = [];
    for (const [index, { delta, max }] of variables.entries()) {
        const signedDelta = values[index] + delta > max ? -delta : delta;
        const shiftedValues = [...values];
        shiftedValues[index] += signedDelta;
        columns.push(computeResiduals(shiftedValues).map((residual, row) => (residual - residuals[row]) / signedDelta));
        await onColumn();
    }
    return columns;
}

/**
 * Returns the minimum of the quadratic model around `values`. A variable that would cross a bound is fixed at it and
 * the others are solved again, because their steps assumed that it moves the whole way.
 */
function solveWithinBounds(variables, values, hessian, gradients) {
    const nextValues = [...values];
    let freeIndices = [...variables.keys()].filter((index) =>
        gradients[index] > 0 ? values[index] > variables[index].min : values[index] < variables[index].max,
    );
    while (freeIndices.length > 0) {
        const offsets = nextValues.map((value, index) => value - values[index]);
        const freeGradients = freeIndices.map(
            (index) => gradients[index] + computeDotProduct(hessian.getRow(index), offsets),
        );
        const steps = solve(
            hessian.selection(freeIndices, freeIndices),
            Matrix.columnVector(freeGradients),
        ).to1DArray();
        const stepFractions = freeIndices.map((index, row) => {
            const bound = steps[row] > 0 ? variables[index].min : variables[index].max;
            return steps[row] === 0 ? Infinity : (nextValues[index] - bound) / steps[row];
        });
        const stepFraction = Math.min(1, ...stepFractions);
        freeIndices.forEach((index, row) => {
            nextValues[index] = clamp(
                nextValues[index] - stepFraction * steps[row],
                variables[index].min,
                variables[index].max,
            );
        });
        if (stepFraction === 1) {
            break;
        }
        freeIndices = freeIndices.filter((_, row) => stepFractions[row] > stepFraction);
    }
    return nextValues;
}

/** Returns values of lower cost than `values`, or `values` itself if no damping factor gives any. */
function takeStep({ variables, computeResiduals }, values, { columns, normalMatrix }) {
    const residuals = computeResiduals(values);
    const gradients = columns.map((column) => computeDotProduct(column, residuals));
    for (const dampingFactor of DAMPING_FACTORS) {
        const damping = Matrix.diag(normalMatrix.diag().map((value) => value * dampingFactor + MIN_DIAGONAL));
        const nextValues = solveWithinBounds(variables, values, damping.add(normalMatrix), gradients);
        if (computeCost(computeResiduals(nextValues)) < computeCost(residuals)) {
            return nextValues;
        }
    }
    return values;
}

/**
 * Returns the values that minimize the sum of squares of `problem.computeResiduals(values)`.
 *
 * Each of `problem.variables` is `{initialValue, min, max, delta}`, where `delta` is its finite-difference step.
 * `problem.updateWeights(values)`, if given, runs before each step and may change the residual function.
 */
export async function fitLeastSquares(problem, { jacobianCount, stepsPerJacobian = 1, signal, onProgress }) {
    throwIfAborted(signal);
    const taskCount = jacobianCount * (problem.variables.length + stepsPerJacobian);
    let finishedTaskCount = 0;
    const yieldIfDue = createTimeSlicer(signal);

    async function finishTask() {
        finishedTaskCount++;
        if ((await yieldIfDue()) || finishedTaskCount === taskCount) {
            onProgress?.(finishedTaskCount / taskCount);
            throwIfAborted(signal);
        }
    }

    const stepCount = jacobianCount * stepsPerJacobian;
    let values = problem.variables.map(({ initialValue }) => initialValue);
    let linearization;
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
        problem.updateWeights?.(values);
        if (stepIndex % stepsPerJacobian === 0) {
            const columns = await computeJacobian(problem, values, finishTask);
            const products = columns.map((first) => columns.map((second) => computeDotProduct(first, second)));
            linearization = { columns, normalMatrix: new Matrix(products) };
        }
        values = takeStep(problem, values, linearization);
        await finishTask();
    }
    return values;
}

/** Describes the numeric param at `path` as a variable of `fitLeastSquares`. */
export function defineSliderVariable(path) {
    const { defaultValue, min, max } = PARAMS_BY_PATH[path];
    return { initialValue: defaultValue, min, max, delta: (max - min) * SLIDER_DELTA_FRACTION };
}

/** Returns partial Params that set each of `paths` to its entry in `values`, rounded to the slider's step. */
export function buildSliderParams(paths, values) {
    return buildParams(
        paths.map((path, index) => {
            const decimalCount = Math.round(-Math.log10(PARAMS_BY_PATH[path].step));
            // `|| 0` replaces -0.
            return [path, round(values[index], decimalCount) || 0];
        }),
    );
}
