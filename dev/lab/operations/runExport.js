import { getInitialEdit, mergeEdit } from 'plainlight-frontend/src/edits/edit';
import { DEFAULT_EXPORT_OPTIONS } from 'plainlight-frontend/src/photos/export/exportOptions';

export async function runExport({ job, runtime, photo }) {
    const edit = mergeEdit(getInitialEdit(photo), job.edit ?? {});
    const options = { ...DEFAULT_EXPORT_OPTIONS, ...job.options };
    const { bytes } = await runtime.exporter.renderExport({ entries: [{ photo, edit }] }, options);
    return { outputBytes: bytes };
}
