// Levenberg-Marquardt with box constraints. Each evaluation is a render, so the solver is asynchronous and
// cancellable, reuses a Jacobian for several steps, and takes differences wide enough to exceed 8-bit quantization.
import clamp from 'lodash/clamp';
import difference from 'lodash/difference';
import range from 'lodash/range';
import round from 'lodash/round';
import { buildParams, PARAMS_BY_PATH } from 'plainlight-params';
import { createTimeSlicer, throwIfAborted } from '../../utilities/abort';

const SLIDER_DELTA_FRACTION = 0.04;
const DAMPING_FACTORS = [1e-4, 0.05, 2];
/** Keeps the system solvable where a variable has no effect. */
const MIN_DIAGONAL = 1e-9;

/** `second` may be longer than `first`. */
function computeDotProduct(first, second) {
    let total = 0;
    for (let index = 0, length = first.length; index < length; index++) {
        total += first[index] * second[index];
    }
    return total;
}

/** Returns the rows of the symmetric matrix of the dot products of `columns`. */
function computeNormalMatrix(columns) {
    const matrix = columns.map(() => new Array(columns.length).fill(0));
    for (let row = 0; row < columns.length; row++) {
        for (let column = 0; column <= row; column++) {
            matrix[row][column] = computeDotProduct(columns[row], columns[column]);
            matrix[column][row] = matrix[row][column];
        }
    }
    return matrix;
}

/** Solves the lower triangular system `factorRows` for the leading entries of `values`. */
function substituteForward(factorRows, values) {
    const solution = [];
    for (let row = 0; row < factorRows.length; row++) {
        solution.push((values[row] - computeDotProduct(solution, factorRows[row])) / factorRows[row][row]);
    }
    return solution;
}

/** Solves a positive definite system by Cholesky's method. ml-matrix is too slow for this without a JIT. */
function solveSystem(matrix, rightSide) {
    const factorRows = [];
    matrix.forEach((values, row) => {
        const factors = substituteForward(factorRows, values);
        factors.push(Math.sqrt(values[row] - computeDotProduct(factors, factors)));
        factorRows.push(factors);
    });
    const solution = substituteForward(factorRows, rightSide);
    for (let row = solution.length - 1; row >= 0; row--) {
        solution[row] /= factorRows[row][row];
        for (let column = 0; column < row; column++) {
            solution[column] -= factorRows[row][column] * solution[row];
        }
    }
    return solution;
}

/** Returns the Jacobian at `values` as one array of derivatives for each variable. */
async function computeJacobian(
    { variables, computeResiduals, estimateResiduals = computeResiduals },
    values,
    onColumn,
) {
    const residuals = estimateResiduals(values);
    const columns = [];
    for (const [index, { delta, max }] of variables.entries()) {
        const signedDelta = values[index] + delta > max ? -delta : delta;
        const shiftedValues = [...values];
        shiftedValues[index] += signedDelta;
        columns.push(
            estimateResiduals(shiftedValues).map((residual, row) => (residual - residuals[row]) / signedDelta),
        );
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
    const selectFree = (items) => freeIndices.map((index) => items[index]);
    while (freeIndices.length > 0) {
        const offsets = nextValues.map((value, index) => value - values[index]);
        const freeGradients = freeIndices.map((index) => gradients[index] + computeDotProduct(hessian[index], offsets));
        const steps = solveSystem(selectFree(hessian).map(selectFree), freeGradients);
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

function computeCost({ oneSidedCount = 0 }, residuals) {
    const countedResiduals = residuals.filter((residual, row) => row >= oneSidedCount || residual > 0);
    return computeDotProduct(countedResiduals, countedResiduals);
}

/** Returns the minimum of the damped linear model around `values`, where `activeRows` are its one-sided rows. */
function solveLinearModel({ variables }, values, model, { activeRows, dampingFactor }) {
    const { columns, residuals, twoSidedMatrix, twoSidedGradients } = model;
    const activeColumns = columns.map((column) => activeRows.map((row) => column[row]));
    const activeResiduals = activeRows.map((row) => residuals[row]);
    const gradients = twoSidedGradients.map(
        (gradient, index) => gradient + computeDotProduct(activeColumns[index], activeResiduals),
    );
    const oneSidedMatrix = computeNormalMatrix(activeColumns);
    const hessian = twoSidedMatrix.map((products, row) => {
        const sums = products.map((product, column) => product + oneSidedMatrix[row][column]);
        sums[row] += sums[row] * dampingFactor + MIN_DIAGONAL;
        return sums;
    });
    return solveWithinBounds(variables, values, hessian, gradients);
}

/** Returns the one-sided rows that are positive at `nextValues`, according to the linear model around `values`. */
function predictPositiveRows({ oneSidedCount = 0 }, values, { columns, residuals }, nextValues) {
    const offsets = nextValues.map((value, index) => value - values[index]);
    const getDerivatives = (row) => columns.map((column) => column[row]);
    return range(oneSidedCount).filter((row) => residuals[row] + computeDotProduct(getDerivatives(row), offsets) > 0);
}

/** Solves the linear model again for as long as its minimum turns further one-sided residuals positive. */
async function proposeValues(problem, values, model, { dampingFactor, yieldIfDue }) {
    const activeRows = [];
    let newRows = predictPositiveRows(problem, values, model, values);
    let nextValues;
    do {
        await yieldIfDue();
        activeRows.push(...newRows);
        nextValues = solveLinearModel(problem, values, model, { activeRows, dampingFactor });
        newRows = difference(predictPositiveRows(problem, values, model, nextValues), activeRows);
    } while (newRows.length > 0);
    return nextValues;
}

/** Returns values of lower cost than `values`, or `values` itself if no damping factor gives any. */
async function takeStep(problem, values, linearization, yieldIfDue) {
    const residuals = problem.computeResiduals(values);
    const twoSidedResiduals = residuals.slice(problem.oneSidedCount);
    const twoSidedGradients = linearization.twoSidedColumns.map((column) =>
        computeDotProduct(column, twoSidedResiduals),
    );
    const model = { ...linearization, residuals, twoSidedGradients };
    for (const dampingFactor of DAMPING_FACTORS) {
        const nextValues = await proposeValues(problem, values, model, { dampingFactor, yieldIfDue });
        if (computeCost(problem, problem.computeResiduals(nextValues)) < computeCost(problem, residuals)) {
            return nextValues;
        }
    }
    return values;
}

/**
 * Returns the values that minimize the sum of squares of `problem.computeResiduals(values)`.
 *
 * Each of `problem.variables` is `{initialValue, min, max, delta}`, where `delta` is its finite-difference step.
 * The first `problem.oneSidedCount` residuals, if given, count only while they are positive.
 * `problem.updateWeights(values)`, if given, runs before each step and may change the residual function.
 * `problem.estimateResiduals(values)`, if given, is a cheaper approximation of that function for the Jacobian.
 */
export async function fitLeastSquares(problem, { jacobianCount, stepsPerJacobian = 1, signal, onProgress }) {
    throwIfAborted(signal);
    const taskCount = jacobianCount * (problem.variables.length + stepsPerJacobian);
    let finishedTaskCount = 0;
    const yieldIfDue = createTimeSlicer(signal);

    async function finishTask() {
        finishedTaskCount++;
        if ((await yieldIfDue()) && finishedTaskCount < taskCount) {
            onProgress?.(finishedTaskCount / taskCount);
        }
    }

    let values = problem.variables.map(({ initialValue }) => initialValue);
    for (let jacobianIndex = 0; jacobianIndex < jacobianCount; jacobianIndex++) {
        problem.updateWeights?.(values);
        const columns = await computeJacobian(problem, values, finishTask);
        const twoSidedColumns = columns.map((column) => column.slice(problem.oneSidedCount));
        const linearization = { columns, twoSidedColumns, twoSidedMatrix: computeNormalMatrix(twoSidedColumns) };
        for (let stepIndex = 0; stepIndex < stepsPerJacobian; stepIndex++) {
            if (stepIndex > 0) {
                problem.updateWeights?.(values);
            }
            await yieldIfDue();
            const previousValues = values;
            values = await takeStep(problem, values, linearization, yieldIfDue);
            await finishTask();
            if (values === previousValues) {
                break;
            }
        }
    }
    onProgress?.(1);
    throwIfAborted(signal);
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
