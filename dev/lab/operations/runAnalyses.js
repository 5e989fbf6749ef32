import { makeVerticalsUpright } from 'plainlight-frontend/src/edits/crop/perspective';
import { getInitialEdit } from 'plainlight-frontend/src/edits/edit';
import { detectTilt } from 'plainlight-frontend/src/engine/analysis/detectTilt';
import { detectVerticals } from 'plainlight-frontend/src/engine/analysis/detectVerticals';
import { pickWhiteBalance } from 'plainlight-frontend/src/engine/analysis/pickWhiteBalance';
import { suggestWhiteBalance } from 'plainlight-frontend/src/engine/analysis/suggestWhiteBalance';

async function analyzePhoto({ runtime: { decoder, engine }, photo }, runAnalysis) {
    const source = await decoder.openWorkingSource(photo);
    try {
        return await runAnalysis(engine, source, getInitialEdit(photo));
    } finally {
        source.dispose();
    }
}

export async function runStraighten(context) {
    return { rotationDeg: (await analyzePhoto(context, (engine, source) => detectTilt(engine, source))) ?? 0 };
}

export async function runUpright(context) {
    const verticals = await analyzePhoto(context, detectVerticals);
    return { edit: verticals && makeVerticalsUpright(getInitialEdit(context.photo), context.photo, verticals) };
}

/** Runs the picker at the job's `point`, or Auto if it has none. */
export async function runWhiteBalance(context) {
    const { point } = context.job;
    const pickAtPoint = (engine, source, edit) => pickWhiteBalance(engine, source, edit, point);
    return { params: await analyzePhoto(context, point ? pickAtPoint : suggestWhiteBalance) };
}
