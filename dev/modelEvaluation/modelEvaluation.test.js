import { execFile } from 'node:child_process';
import mapValues from 'lodash/mapValues';
import { buildCannedReply } from '../backend/cannedModel';
import { startJsonServer } from '../backend/testing/jsonServer';
import { sendCompletion } from '../backend/testing/planFixtures';

// Each run renders its uploads on the CPU.
jest.setTimeout(180_000);

const FACE_ELLIPSE = { center: { x: 0.74, y: 0.58 }, radiusX: 0.14, radiusY: 0.22 };

function locateFace(reply) {
    const masks = reply.masks.map((mask) =>
        mask.region?.type === 'radial' ? { ...mask, region: { ...mask.region, ...FACE_ELLIPSE } } : mask,
    );
    return { ...reply, masks };
}

// It moves sliders the wrong way, adjusts the whole photo in place of a part, and never reports a content change.
function answerWrongly({ plan, masks, rationale }) {
    const negatedPlan = mapValues(plan, (value) => (typeof value === 'number' ? -value : value));
    const wholePhotoPlan = Object.assign(negatedPlan, ...masks.map(({ params }) => params));
    return { contentChangeRequested: false, plan: wholePhotoPlan, masks: [], rationale };
}

/** Runs the command on a model that answers with `transformReply(cannedReply)`. */
async function evaluateModel(transformReply) {
    const modelServer = await startJsonServer(({ body }, response) =>
        sendCompletion(response, JSON.stringify(transformReply(JSON.parse(buildCannedReply(body.messages))))),
    );
    // The empty values take precedence over a developer's .env file.
    const env = {
        DATABASE_URL: process.env.DATABASE_URL,
        MODEL_URL: modelServer.url,
        MODEL_NAME: 'stand-in',
        MODEL_KEY: '',
        MODEL_REQUEST_FIELDS: '',
    };
    const result = await new Promise((resolve) => {
        execFile(process.execPath, [require.resolve('./index')], { env }, (error, stdout, stderr) =>
            resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
        );
    });
    modelServer.close();
    return result;
}

test('a model that answers as asked passes every prompt', async () => {
    expect(await evaluateModel(locateFace)).toEqual({
        exitCode: 0,
        output: expect.stringContaining('25 of 25 prompts'),
    });
});

describe('a model that answers wrongly', () => {
    let result;
    beforeAll(async () => {
        result = await evaluateModel(answerWrongly);
    });

    test('fails', () => {
        expect(result.exitCode).toBe(1);
    });

    test.each([
        ['make it warmer', "Expected the picture's warmth to rise"],
        ['darken the sky', "Expected the foreground's brightness to stay"],
        ['add a hot air balloon', 'Expected the note'],
    ])('is told what is wrong with its answer to %j', (prompt, expectedProblem) => {
        expect(result.output).toMatch(new RegExp(`FAIL .* ${prompt}\\n +${expectedProblem}`));
    });
});
