/**
 * Calls `renderSource(source, analysisSource)` with the photo at full size, and disposes both afterward.
 * `analysisSource` is the working copy, which is analyzed while the original decodes and gives the Editor's own maps.
 */
export async function renderFromOriginal({ engine, decoder }, { photo, edit }, { signal }, renderSource) {
    let source;
    let analysisSource;

    async function analyzeWorkingCopy() {
        if (engine.needsAnalysis(edit)) {
            analysisSource = await decoder.openWorkingSource(photo);
            await engine.analyzeSource(analysisSource, edit, { signal });
        }
    }

    async function decodeOriginal() {
        source = await decoder.openFullSource(photo, { signal });
    }

    const tasks = [analyzeWorkingCopy(), decodeOriginal()];
    try {
        await Promise.all(tasks);
        return await renderSource(source, analysisSource);
    } finally {
        // If one task failed, the other may still be opening its source.
        await Promise.allSettled(tasks);
        source?.dispose();
        analysisSource?.dispose();
    }
}
