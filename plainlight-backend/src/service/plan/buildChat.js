import round from 'lodash/round.js';
import sum from 'lodash/sum.js';
import { DEFAULT_PARAMS, diffParams, findQuantile, sanitizePlanMask, sanitizePlanParams } from 'plainlight-params';
import { buildReplySchema } from './replySchema.js';
import { buildSystemPrompt } from './systemPrompt.js';

function getBinLevel(counts, binIndex) {
    return ((binIndex + 0.5) * 256) / counts.length;
}

function computeMeanLevel(counts) {
    return Math.round(sum(counts.map((count, binIndex) => count * getBinLevel(counts, binIndex))) / sum(counts));
}

// A summary costs far fewer tokens than the 256 counts.
function summarizeHistogram({ r, g, b, luma }) {
    const getLumaLevel = (quantile) => getBinLevel(luma, findQuantile(luma, quantile).binIndex);
    return {
        lumaP5: getLumaLevel(0.05),
        lumaMedian: getLumaLevel(0.5),
        lumaP95: getLumaLevel(0.95),
        meanRgb: [r, g, b].map(computeMeanLevel),
        darkestPct: round((100 * luma[0]) / sum(luma), 1),
        brightestPct: round((100 * luma.at(-1)) / sum(luma), 1),
    };
}

function buildImagePart(base64Jpeg) {
    return { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${base64Jpeg}` } };
}

/**
 * Returns `{messages, replySchema}` for a plan request. The model is offered masks only if the request lists the
 * current ones. The user's prompt and mask names appear only as JSON string values.
 */
export function buildChat({ kind, prompt, params, masks, histogram, image, reference }) {
    const allowsMasks = masks !== undefined;
    const json = JSON.stringify({
        task: kind,
        look: prompt,
        // Most params are at their defaults, so the difference is much quicker to sanitize.
        currentParams: sanitizePlanParams(diffParams(DEFAULT_PARAMS, params).after),
        currentMasks: masks?.map(sanitizePlanMask),
        levels: summarizeHistogram(histogram),
    });
    // Model servers tokenize chat template markers, such as <|im_end|>, even inside a message.
    const text = json.replaceAll('<', '\\u003c');
    const images = kind === 'imitate' ? [image, reference] : [image];
    const messages = [
        { role: 'system', content: buildSystemPrompt({ allowsMasks }) },
        { role: 'user', content: [...images.map(buildImagePart), { type: 'text', text }] },
    ];
    return { messages, replySchema: buildReplySchema({ allowsMasks }) };
}
