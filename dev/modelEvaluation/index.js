// Usage: npm run evaluate-model -- [--output DIRECTORY]
const { register } = require('node:module');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { parseArgs } = require('node:util');
const { groupBy, pickBy } = require('lodash');
const { startTestBackend } = require('../backend/testing/testBackend');
const { loadEnvFile } = require('../scripts/expoProject');
const { TEST_LOGINS } = require('../standIns/testLogins');

const MIN_PASSED_FRACTION = 0.75;

async function signInAsMember(backend) {
    const { token } = await backend.signIn(TEST_LOGINS.member);
    await backend.database.queryRows('UPDATE users SET is_member = true');
    return token;
}

function printResult({ prompt, problems, durationMs }) {
    const seconds = `${(durationMs / 1000).toFixed(1)} s`.padStart(7);
    console.log(`${problems.length === 0 ? 'pass' : 'FAIL'} ${seconds}  ${prompt}`);
    problems.forEach((problem) => console.log(`${' '.repeat(16)}${problem}`));
}

// The backend logs why a model call failed at level 40, which is "warn".
function printBackendWarnings(backend) {
    const lines = backend.getLog().split('\n');
    const warnings = lines.filter((line) => line.startsWith('{"level":40')).map((line) => JSON.parse(line).msg);
    new Set(warnings).forEach((warning) => console.log(`Backend: ${warning}`));
}

/** Prints the counts, and returns whether the model passes. */
function printSummary(results) {
    const countPassed = (someResults) => someResults.filter(({ problems }) => problems.length === 0).length;
    const groups = Object.entries(groupBy(results, 'group'));
    const isPassed = groups.every(([, members]) => countPassed(members) >= MIN_PASSED_FRACTION * members.length);
    console.log();
    groups.forEach(([group, members]) => console.log(`${group}: ${countPassed(members)} of ${members.length}`));
    console.log(`${countPassed(results)} of ${results.length} prompts moved the picture as asked.`);
    console.log(`The model ${isPassed ? 'passes' : 'fails'}: it needs ${100 * MIN_PASSED_FRACTION}% of each group.`);
    return isPassed;
}

async function main() {
    const { values } = parseArgs({ options: { output: { type: 'string' } } });
    const outputDirectory = values.output && path.resolve(process.env.INIT_CWD ?? '.', values.output);
    loadEnvFile();
    if (!process.env.MODEL_URL || !process.env.MODEL_NAME) {
        throw new Error('MODEL_URL and MODEL_NAME must be set, in the environment or in .env');
    }
    register('../bench/analysis/appModuleHooks.mjs', pathToFileURL(__filename));
    const { runCases } = await import('./runCases.mjs');

    const backend = await startTestBackend(pickBy(process.env, (value, name) => name.startsWith('MODEL_')));
    try {
        const results = [];
        for await (const result of runCases({
            backendUrl: backend.url,
            token: await signInAsMember(backend),
            outputDirectory,
        })) {
            printResult(result);
            results.push(result);
        }
        printBackendWarnings(backend);
        process.exitCode = printSummary(results) ? 0 : 1;
    } finally {
        await backend.stop();
    }
}

main().catch((error) => {
    console.error(error.message);
    process.exit(2);
});
