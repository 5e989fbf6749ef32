const sharp = require('sharp');

const BIN_COUNTS = Array(64).fill(10);

/** Returns a valid body for `POST /ai/plan`, with `overrides` applied. */
async function buildPlanRequest(overrides) {
    const jpeg = await sharp({ create: { width: 32, height: 24, channels: 3, background: '#4a7' } })
        .jpeg()
        .toBuffer();
    return {
        kind: 'describe',
        prompt: 'warm sunset tones',
        params: {},
        histogram: { r: BIN_COUNTS, g: BIN_COUNTS, b: BIN_COUNTS, luma: BIN_COUNTS },
        image: jpeg.toString('base64'),
        ...overrides,
    };
}

/** Ends `response` with a chat completion whose message is `content`. */
function sendCompletion(response, content, finishReason = 'stop') {
    response.end(
        JSON.stringify({ choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }] }),
    );
}

module.exports = { buildPlanRequest, sendCompletion };
