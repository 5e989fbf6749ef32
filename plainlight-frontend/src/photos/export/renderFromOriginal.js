import { getOutputSize } from '../../edits/geometry';
import { estimateCodecProgress, mapProgress } from '../../utilities/progress';

const DECODED_PROGRESS = 0.3;

/**
 * Calls `renderSource(source, renderOptions)` with the photo at full size, and disposes it afterward. `colorSpace`
 * defaults to the photo's own. While the original decodes, the engine prepares the render from the working copy, which
 * gives it the same maps as the Editor has.
 */
export async function renderFromOriginal({ engine, decoder }, { photo, edit }, options, renderSource) {
    const { longEdge, colorSpace, signal, onProgress } = options;
    let source;
    let analysisSource;

    async function prepareFromWorkingCopy() {
        analysisSource = await decoder.openWorkingSource(photo, { edit });
        await engine.prepareRender(analysisSource, edit, { outputSize: getOutputSize(photo, edit, longEdge), signal });
    }

    async function decodeOriginal() {
        source = await decoder.openFullSource(photo, { edit, signal });
    }

    const tasks = [decodeOriginal(), prepareFromWorkingCopy()];
    try {
        await estimateCodecProgress(Promise.all(tasks), photo, mapProgress(onProgress, 0, DECODED_PROGRESS));
        const reportProgress = mapProgress(onProgress, DECODED_PROGRESS, 1);
        return await renderSource(source, {
            longEdge,
            colorSpace: colorSpace ?? analysisSource.colorSpace,
            signal,
            analysisSource,
            onProgress: reportProgress,
        });
    } finally {
        // If one task failed, the other may still be opening its source.
        await Promise.allSettled(tasks);
        source?.dispose();
        analysisSource?.dispose();
    }
}
