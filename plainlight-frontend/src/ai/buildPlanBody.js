import { fromByteArray } from 'base64-js';
import { DEFAULT_EDIT } from '../edits/edit';
import { computeHistogram } from '../engine/analysis/computeHistogram';
import { stripMetadata } from '../photos/metadata/writeMetadata';
import { describeMasks, mapMasksToUpload } from './planMasks';

const UPLOAD_OPTIONS = { longEdge: 1024, format: 'jpeg', quality: 70 };

async function encodeUpload(engine, source, edit, signal) {
    const renderUpload = () => engine.renderEncoded(source, edit, { ...UPLOAD_OPTIONS, signal });
    const { bytes } = await engine.enqueue(renderUpload, { priority: 'user', signal });
    return fromByteArray(stripMetadata(bytes));
}

/** Returns the body of a plan request. The image shows `edit`, so that a follow-up starts from the current look. */
export async function buildPlanBody(engine, { kind, prompt, source, edit, reference, signal }) {
    const { r, g, b, luma } = computeHistogram(engine, source, edit);
    return {
        kind,
        prompt,
        params: edit.params,
        masks: kind === 'describe' ? mapMasksToUpload(describeMasks(edit), source, edit) : undefined,
        histogram: { r, g, b, luma },
        image: await encodeUpload(engine, source, edit, signal),
        reference: reference && (await encodeUpload(engine, reference, DEFAULT_EDIT, signal)),
    };
}
