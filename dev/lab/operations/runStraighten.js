import { detectTilt } from 'plainlight-frontend/src/engine/analysis/detectTilt';

export async function runStraighten({ runtime: { decoder, engine }, photo }) {
    const source = await decoder.openWorkingSource(photo);
    try {
        return { rotationDeg: (await detectTilt(engine, source)) ?? 0 };
    } finally {
        source.dispose();
    }
}
