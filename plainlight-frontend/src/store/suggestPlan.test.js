import { configureStore } from '@reduxjs/toolkit';
import { createTestEngine } from '../../test/createTestEngine';
import { createMemoryDatabase } from '../../test/storage/createMemoryDatabase';
import { createAiError } from '../api/aiErrors';
import { createDatabase } from '../database/createDatabase';
import { DEFAULT_EDIT } from '../edits/edit';
import sessionReducer from './sessionSlice';
import { suggestPlan } from './suggestPlan';

const SIZE = { width: 16, height: 12 };

let testEngine;
let database;

beforeAll(async () => {
    testEngine = await createTestEngine();
});

beforeEach(async () => {
    database = createDatabase(await createMemoryDatabase());
    await database.runAsync("INSERT INTO photos (id, captured_at, record) VALUES ('photo', '', '{}')");
});

function runSuggestPlan(requestPlan, request = { kind: 'describe', prompt: 'warm' }) {
    const { engine, drawSource } = testEngine;
    const runtime = {
        engine,
        database,
        aiService: { requestPlan },
        secrets: { setItem: async () => {} },
        decoder: { openPickedSource: async () => drawSource(SIZE, (x) => [80 + x * 10, 50 + x * 10, 30 + x * 10]) },
    };
    const store = configureStore({
        reducer: { session: sessionReducer },
        preloadedState: { session: { token: 'token' } },
        middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: runtime } }),
    });
    const source = drawSource(SIZE, (x) => 50 + x * 10);
    return store.dispatch(suggestPlan({ photoId: 'photo', source, edit: DEFAULT_EDIT, ...request }));
}

function listAiRequests() {
    return database.getAllAsync('SELECT kind, prompt, status, plan, rationale FROM ai_requests');
}

test('a successful request is recorded with its plan', async () => {
    await runSuggestPlan(async () => ({ plan: { temperature: 20 }, rationale: 'Warmer.' }));
    expect(await listAiRequests()).toEqual([
        { kind: 'describe', prompt: 'warm', status: 'done', plan: '{"temperature":20}', rationale: 'Warmer.' },
    ]);
});

test('a request that times out is recorded as failed', async () => {
    await expect(runSuggestPlan(() => Promise.reject(createAiError('timeout')))).rejects.toThrow('took too long');
    expect(await listAiRequests()).toMatchObject([{ status: 'failed', plan: null }]);
});

test("an imitation is fitted even if the model's plan is empty", async () => {
    const request = { kind: 'imitate', onProgress: () => {} };
    const { plan } = await runSuggestPlan(async () => ({ plan: {}, rationale: '' }), request);
    const graySource = testEngine.drawSource(SIZE, () => 128);
    const [red, , blue] = testEngine.renderEdit(graySource, { params: plan }).getColor(0, 0);
    expect(red - blue).toBeGreaterThan(25);
});

test('an imitation whose model plan arrives while the GPU is unavailable is fitted again', async () => {
    const { gpuAccess } = testEngine;
    let finishedFitCount = 0;
    function onProgress(fraction) {
        if (fraction === 1) {
            finishedFitCount++;
            gpuAccess.setAvailable(true);
        }
    }
    async function requestPlan() {
        gpuAccess.setAvailable(false);
        return { plan: {}, rationale: '' };
    }

    await runSuggestPlan(requestPlan, { kind: 'imitate', onProgress });

    expect(finishedFitCount).toBe(2);
});
