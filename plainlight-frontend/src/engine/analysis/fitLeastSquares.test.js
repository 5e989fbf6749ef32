import { fitLeastSquares } from './fitLeastSquares';

const VARIABLE = { initialValue: 1, min: -10, max: 10, delta: 0.001 };

function fitTwoVariables(computeResiduals, firstVariable = VARIABLE) {
    return fitLeastSquares({ variables: [firstVariable, VARIABLE], computeResiduals }, { jacobianCount: 8 });
}

test('solves a nonlinear system', async () => {
    const values = await fitTwoVariables(([x, y]) => [x * x - 4, x * y - 6]);

    expect(values).toEqual([expect.closeTo(2), expect.closeTo(3)]);
});

test('finds the optimum where one variable is at its bound', async () => {
    const values = await fitTwoVariables(([x, y]) => [x - 5, x + y - 8], { ...VARIABLE, max: 2 });

    expect(values).toEqual([expect.closeTo(2), expect.closeTo(6)]);
});

test('leaves a variable without effect at its initial value', async () => {
    const values = await fitTwoVariables(([, y]) => [y - 3]);

    expect(values).toEqual([1, expect.closeTo(3)]);
});

test.each([
    { limit: 3, expectedValue: 3 },
    { limit: 8, expectedValue: 5 },
])('a one-sided limit of $limit on a value that aims at 5 gives $expectedValue', async ({ limit, expectedValue }) => {
    const problem = {
        variables: [{ initialValue: 0, min: -10, max: 10, delta: 0.1 }],
        oneSidedCount: 1,
        computeResiduals: ([value]) => [100 * (value - limit), value - 5],
    };

    const [value] = await fitLeastSquares(problem, { jacobianCount: 1 });

    expect(value).toBeCloseTo(expectedValue, 2);
});

test('reaches the exact solution when the Jacobian comes from estimated residuals', async () => {
    const problem = {
        variables: [VARIABLE],
        computeResiduals: ([value]) => [2 * value - 8],
        estimateResiduals: jest.fn(([value]) => [2.2 * value]),
    };

    const [value] = await fitLeastSquares(problem, { jacobianCount: 1, stepsPerJacobian: 4 });

    expect(problem.estimateResiduals).toHaveBeenCalled();
    expect(value).toBeCloseTo(4, 2);
});
