import range from 'lodash/range';
import { runSteps } from '../gpu/steps';
import { loadMatte } from './matteCache';

const STEP_COUNT = 20;
const STEP_MS = 5;

let cells;
let elapsedMs;

function* buildMatte() {
    for (let index = 0; index < STEP_COUNT; index++) {
        elapsedMs += STEP_MS;
        yield;
    }
    return 'matte';
}

function loadKeys(keys) {
    keys.forEach((key) => runSteps(loadMatte(cells, key, buildMatte)));
}

function isMatteLoaded(key) {
    return loadMatte(cells, key, buildMatte).next().done;
}

beforeEach(() => {
    cells = {};
    elapsedMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
});

afterEach(() => jest.restoreAllMocks());

test('yields after one time slice', () => {
    const { done } = loadMatte(cells, 'sky', buildMatte).next();

    expect({ done, elapsedMs }).toEqual({ done: false, elapsedMs: 15 });
});

test('an unfinished matte is not loaded', () => {
    loadMatte(cells, 'sky', buildMatte).next();

    expect(isMatteLoaded('sky')).toBe(false);
});

test('a load continues the work of an aborted one', () => {
    const abortedSteps = loadMatte(cells, 'sky', buildMatte);
    abortedSteps.next();
    abortedSteps.return();

    expect(runSteps(loadMatte(cells, 'sky', buildMatte))).toBe('matte');
    expect(elapsedMs).toBe(STEP_COUNT * STEP_MS);
});

test('returns a cached matte without yielding', () => {
    loadKeys(['sky']);

    expect(loadMatte(cells, 'sky', buildMatte).next()).toEqual({ done: true, value: 'matte' });
});

test('evicts the least recently used matte', () => {
    loadKeys(['reused', 'unused', ...range(14), 'reused', 'newest']);

    expect(['reused', 'unused'].map(isMatteLoaded)).toEqual([true, false]);
});

test('a selection that threw starts again at the next load', () => {
    const createSteps = jest.fn(buildMatte).mockImplementationOnce(function* failToBuild() {
        yield;
        throw new RangeError('Array buffer allocation failed');
    });
    expect(() => runSteps(loadMatte(cells, 'sky', createSteps))).toThrow(RangeError);

    expect(runSteps(loadMatte(cells, 'sky', createSteps))).toBe('matte');
});
