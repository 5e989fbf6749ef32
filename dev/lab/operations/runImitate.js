import { getInitialEdit } from 'plainlight-frontend/src/edits/edit';
import { fitImitation } from 'plainlight-frontend/src/engine/analysis/fitImitation';

export async function runImitate({ runtime: { decoder, engine }, photo, reference: referenceFile }) {
    const source = await decoder.openWorkingSource(photo);
    let reference;
    try {
        reference = await decoder.openPickedSource(referenceFile);
        return { plan: await fitImitation(engine, { source, reference, edit: getInitialEdit(photo) }) };
    } finally {
        reference?.dispose();
        source.dispose();
    }
}
