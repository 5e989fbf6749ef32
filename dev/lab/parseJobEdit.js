import { getInitialEdit, mergeEdit } from 'plainlight-frontend/src/edits/edit';
import { editSchema } from 'plainlight-frontend/src/edits/editSchema';
import { migrateFormat1Edit } from 'plainlight-frontend/src/edits/migrateFormat1';

/** Returns the complete edit that a job's partial `edit` describes. */
export function parseJobEdit({ edit = {} }, photo) {
    return editSchema.parse(
        edit.formatVersion === 1 ? migrateFormat1Edit(edit, photo) : mergeEdit(getInitialEdit(photo), edit),
    );
}
