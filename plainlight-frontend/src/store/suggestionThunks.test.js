import { configureStore } from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import { createTestEngine } from '../../test/createTestEngine';
import { createMemoryDatabase } from '../../test/storage/createMemoryDatabase';
import { createMemorySecrets } from '../../test/storage/createMemorySecrets';
import { createAiError } from '../api/aiErrors';
import { listAnsweredAiRequests } from '../database/aiRequestRecords';
import { createDatabase } from '../database/createDatabase';
import { DEFAULT_EDIT, mergeEdit } from '../edits/edit';
import sessionReducer, { deleteAccount, signIn } from './sessionSlice';
import { fitSuggestion, prepareSuggestedMasks, requestSuggestion } from './suggestionThunks';

const SIZE = { width: 16, height: 12 };
const WARM_ANSWER = { plan: { temperature: 20 }, rationale: 'Warmer.' };
// A picked reference is its `getColor` function here.
const WARM_REFERENCE = (x) => [80 + x * 10, 50 + x * 10, 30 + x * 10];
const GRAY_REFERENCE = (x) => 10 + x * 10;

let testEngine;
let source;
let database;
let aiService;
let store;

beforeAll(async () => {
    testEngine = await createTestEngine();
    source = testEngine.drawSource(SIZE, (x, y) => [50 + x * 10, 50 + x * 10, 30 + x * 10 + y * 4]);
});

beforeEach(async () => {
    const { Skia, engine, drawSource } = testEngine;
    database = createDatabase(await createMemoryDatabase());
    await database.runAsync("INSERT INTO photos (id, captured_at, record) VALUES ('photo', '', '{}')");
    aiService = {
        signIn: async (address) => ({ userId: address, token: address }),
        deleteAccount: noop,
        requestPlan: jest.fn(async () => WARM_ANSWER),
    };
    const decoder = {
        openPickedSource: async (getColor) => drawSource(SIZE, getColor),
        openEncodedSource: async (bytes) =>
            engine.createSource({ image: Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)) }),
    };
    const runtime = { aiService, database, decoder, engine, secrets: createMemorySecrets() };
    store = configureStore({
        reducer: { session: sessionReducer },
        middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: runtime } }),
    });
    await store.dispatch(signIn('ana'));
});

function sendRequest(request = { kind: 'describe', prompt: 'warm' }) {
    return store.dispatch(requestSuggestion({ photoId: 'photo', source, edit: DEFAULT_EDIT, ...request }));
}

function fitAnswer(aiRequest, options) {
    return store.dispatch(fitSuggestion(aiRequest, { source, edit: DEFAULT_EDIT, ...options }));
}

async function imitateFile(referenceFile, options) {
    return fitAnswer(await sendRequest({ kind: 'imitate', referenceFile }), options);
}

function listAnswers(userId = 'ana') {
    return listAnsweredAiRequests(database, { userId, photoId: 'photo' });
}

function listSentRequestIds() {
    return aiService.requestPlan.mock.calls.map(([, body]) => body.requestId);
}

test('a successful request is recorded with its plan', async () => {
    await sendRequest();
    expect(await listAnswers()).toMatchObject([{ kind: 'describe', prompt: 'warm', status: 'done', ...WARM_ANSWER }]);
});

test('a request that times out is recorded as failed', async () => {
    aiService.requestPlan.mockRejectedValue(createAiError('timeout'));
    await expect(sendRequest()).rejects.toThrow('took too long');
    expect(await database.getAllAsync('SELECT status, plan FROM ai_requests')).toEqual([
        { status: 'failed', plan: null },
    ]);
});

test('the five latest answers are kept', async () => {
    for (const prompt of ['1', '2', '3', '4', '5', '6']) {
        await sendRequest({ kind: 'describe', prompt });
    }
    expect((await listAnswers()).map(({ prompt }) => prompt)).toEqual(['6', '5', '4', '3', '2']);
});

test("another account does not get an account's answers", async () => {
    await sendRequest();
    expect(await listAnswers('ben')).toEqual([]);
});

test("deleting an account deletes its requests, and no other account's", async () => {
    await sendRequest();
    await store.dispatch(signIn('ben'));
    await sendRequest();
    await store.dispatch(deleteAccount());
    expect([await listAnswers('ana'), await listAnswers('ben')]).toMatchObject([[{ prompt: 'warm' }], []]);
});

test('an unanswered request is repeated with the same id and content', async () => {
    aiService.requestPlan.mockRejectedValueOnce(createAiError('offline'));
    await sendRequest().catch(noop);
    await sendRequest();
    const [[, firstBody], [, secondBody]] = aiService.requestPlan.mock.calls;
    expect(secondBody).toEqual(firstBody);
});

test('an answered request is repeated with a new id', async () => {
    await sendRequest();
    await sendRequest();
    expect(new Set(listSentRequestIds()).size).toBe(2);
});

test('a mask is mapped from the cropped upload to the photo', async () => {
    const region = { type: 'area', points: [{ x: 0.5, y: 0.5 }] };
    aiService.requestPlan.mockResolvedValue({ ...WARM_ANSWER, masks: [{ region, params: { tint: 5 } }] });
    await sendRequest({ kind: 'describe', edit: { ...DEFAULT_EDIT, cropRect: { x: 0.5, y: 0, w: 0.5, h: 0.5 } } });
    expect(await listAnswers()).toMatchObject([{ masks: [{ region: { points: [{ x: 0.75, y: 0.25 }] } }] }]);
});

test('a sky mask is prepared with the finding that the photo has no sky', async () => {
    const aiRequest = { plan: {}, masks: [{ name: 'Sky', region: { type: 'sky' }, params: { tint: 5 } }] };
    const darkSource = testEngine.drawSource(SIZE, (x, y) => [20, 30 + 40 * ((x + y) % 2), 10]);
    const prepared = await store.dispatch(prepareSuggestedMasks(aiRequest, { source: darkSource, edit: DEFAULT_EDIT }));
    expect(prepared.hasSky).toBe(false);
});

describe('an imitation', () => {
    beforeEach(() => aiService.requestPlan.mockResolvedValue({ plan: {}, rationale: 'Much cooler.' }));

    test("is fitted even if the model's plan is empty", async () => {
        const { plan } = await imitateFile(WARM_REFERENCE);
        const [red, , blue] = testEngine.renderEdit(source, { params: plan }).getColor(8, 5);
        expect(red - blue).toBeGreaterThan(15);
    });

    test("is described by what the fit does, not by the model's words", async () => {
        expect((await imitateFile(GRAY_REFERENCE)).rationale).toMatch(
            /^Closer to the reference: black and white, darker/,
        );
    });

    test('gives its own look after another imitation has been applied', async () => {
        const colorImitation = await imitateFile((x, y) => [60 + x * 10, 50 + x * 10, 20 + x * 10 + y * 5]);
        const monochromeEdit = mergeEdit(DEFAULT_EDIT, { params: (await imitateFile(GRAY_REFERENCE)).plan });
        expect(mergeEdit(monochromeEdit, { params: colorImitation.plan })).toEqual(
            mergeEdit(DEFAULT_EDIT, { params: colorImitation.plan }),
        );
    });

    test('that is canceled during its fit resumes without another request', async () => {
        const controller = new AbortController();
        await imitateFile(WARM_REFERENCE, { signal: controller.signal, onProgress: () => controller.abort() }).catch(
            noop,
        );
        const [answer] = await listAnswers();
        await fitAnswer(answer);
        expect([answer, ...(await listAnswers())]).toMatchObject([{ status: 'pending' }, { status: 'done' }]);
        expect(aiService.requestPlan).toHaveBeenCalledTimes(1);
    });

    test('whose fit ran while the GPU was unavailable is fitted again', async () => {
        const { gpuAccess } = testEngine;
        const answer = await sendRequest({ kind: 'imitate', referenceFile: WARM_REFERENCE });
        let finishedFitCount = 0;
        function onProgress(fraction) {
            if (fraction === 1) {
                finishedFitCount++;
            }
            gpuAccess.setAvailable(finishedFitCount > 0);
        }

        await fitAnswer(answer, { onProgress });

        expect(finishedFitCount).toBe(2);
    });
});
