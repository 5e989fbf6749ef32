import { DEFAULT_FRAME, FRAMES } from 'plainlight-frontend/src/engine/frames/frameOptions';
import { DEFAULT_EXPORT_OPTIONS } from 'plainlight-frontend/src/photos/export/exportFiles';
import { parseJobEdit } from '../parseJobEdit';
import { applyReferencePreset } from './runPreset';

export async function runExport(context) {
    const { job, runtime, photo } = context;
    const edit = await applyReferencePreset(context, parseJobEdit(job, photo));
    const frame = job.frame && { ...DEFAULT_FRAME, ...FRAMES[job.frame.style], ...job.frame };
    const options = { ...DEFAULT_EXPORT_OPTIONS, ...job.options };
    const { bytes } = await runtime.exporter.renderExport({ entries: [{ photo, edit }], frame }, options);
    return { outputBytes: bytes };
}
