// Runs each case through the functions that the AI tab calls, and through the app's engine on CanvasKit.
import fs from 'node:fs/promises';
import path from 'node:path';
import kebabCase from 'lodash/kebabCase.js';
import memoize from 'lodash/memoize.js';
import { buildPlanBody } from 'plainlight-frontend/src/ai/buildPlanBody';
import { getPlanChanges, listPlanRows } from 'plainlight-frontend/src/ai/planRows';
import { createAiService, fetchPlan } from 'plainlight-frontend/src/api/aiService';
import { DEFAULT_EDIT, mergeEdit } from 'plainlight-frontend/src/edits/edit';
import { createTestEngine } from 'plainlight-frontend/test/createTestEngine';
import { CONTENT_CHANGE_NOTE } from 'plainlight-params';
import { CASES_BY_GROUP } from './cases.mjs';
import { drawScene, measureRegion } from './scene.mjs';

const SAMPLE_LONG_EDGE = 64;
const OUTPUT_OPTIONS = { longEdge: 400, format: 'jpeg', quality: 90 };

function listPictureProblems(checks, samples) {
    return checks.flatMap(({ region, measure, expectation, isMet }) => {
        const [before, after] = samples.map((sample) => measureRegion(sample, region)[measure]);
        const values = `${before.toFixed(1)} → ${after.toFixed(1)}`;
        return isMet(before, after) ? [] : `Expected the ${region}'s ${measure} to ${expectation}: ${values}`;
    });
}

function listAnswerProblems({ isContentChange, allowsNewMask }, { rationale, masks }) {
    const problems = [];
    if (rationale.startsWith(CONTENT_CHANGE_NOTE) !== isContentChange) {
        problems.push(`Expected ${isContentChange ? 'the' : 'no'} note "${CONTENT_CHANGE_NOTE}"`);
    }
    if (!allowsNewMask && masks.some(({ region }) => region)) {
        problems.push('Expected a change to the current mask, and no new one');
    }
    return problems;
}

/** Yields `{group, prompt, problems, durationMs}` for each case. It writes pictures and plans to `outputDirectory`. */
export async function* runCases({ backendUrl, token, outputDirectory }) {
    const aiService = createAiService(backendUrl);
    const { Skia, engine } = await createTestEngine();
    const source = engine.createSource({
        image: Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await drawScene())),
    });
    // Rendering an upload on the CPU takes seconds, and most cases start from the same edit.
    const getBody = memoize((edit) => buildPlanBody(engine, { kind: 'describe', source, edit }), JSON.stringify);

    async function writeOutput(prompt, edit, answer) {
        const basePath = path.join(outputDirectory, kebabCase(prompt));
        await fs.mkdir(outputDirectory, { recursive: true });
        await fs.writeFile(`${basePath}.jpg`, (await engine.renderEncoded(source, edit, OUTPUT_OPTIONS)).bytes);
        await fs.writeFile(`${basePath}.json`, JSON.stringify(answer, null, 2));
    }

    async function runCase(testCase) {
        const { prompt, checks } = testCase;
        const edit = mergeEdit(DEFAULT_EDIT, testCase.edit);
        const body = { ...(await getBody(edit)), prompt };
        const startTime = performance.now();
        const [{ value: answer, reason: error }] = await Promise.allSettled([fetchPlan(aiService, token, body)]);
        const durationMs = performance.now() - startTime;
        if (error) {
            return { prompt, durationMs, problems: [`No plan: ${error.code}`] };
        }

        const plannedEdit = mergeEdit(edit, getPlanChanges(edit, listPlanRows(edit, answer)));
        if (outputDirectory) {
            await writeOutput(prompt, plannedEdit, answer);
        }
        const samples = [edit, plannedEdit].map((drawnEdit) =>
            engine.renderPixels(source, drawnEdit, { longEdge: SAMPLE_LONG_EDGE }),
        );
        return {
            prompt,
            durationMs,
            problems: [...listPictureProblems(checks, samples), ...listAnswerProblems(testCase, answer)],
        };
    }

    for (const [group, cases] of Object.entries(CASES_BY_GROUP)) {
        for (const testCase of cases) {
            yield { group, ...(await runCase(testCase)) };
        }
    }
}
