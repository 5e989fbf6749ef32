import { rejectOnAbort, waitForAll } from '../../utilities/abort';
import { getLongEdge } from '../../utilities/sizes';
import { UserError } from '../../utilities/UserError';
import { appendGainMap } from '../metadata/gainMap/ultraHdr';
import { writeMetadata } from '../metadata/writeMetadata';
import { describeFile, planExport } from './exportContent';
import { renderFrame } from './renderFrame';
import { renderFromOriginal } from './renderFromOriginal';
import { hasHdr, renderFrameGainMap, renderPhotoGainMap } from './renderGainMap';

// libjpeg's JPEG_MAX_DIMENSION.
const MAX_JPEG_EDGE = 65_500;

/** Resolves to `[image, gainMap]`. The map decodes while the image renders, and renders while the image encodes. */
function renderPhoto(services, entry, { longEdge, format, quality, includesHdr, ...control }) {
    return renderFromOriginal(services, entry, { ...control, longEdge }, (source, renderOptions) => {
        const { analysisSource, colorSpace, signal } = renderOptions;
        // `releaseSource` frees the decoded photo before the encoder allocates its own buffer.
        const encodeOptions = { ...renderOptions, format, quality, releaseSource: source.dispose };
        return waitForAll([
            services.engine
                .renderEncoded(source, entry.edit, encodeOptions)
                .then((image) => ({ ...image, colorSpace })),
            includesHdr && renderPhotoGainMap(services, entry, analysisSource, { longEdge, signal }),
        ]);
    });
}

function renderContent(services, entries, plan, options) {
    if (!plan.framePlan) {
        return renderPhoto(services, entries[0], { ...options, longEdge: getLongEdge(plan) });
    }
    return waitForAll([
        renderFrame(services, entries, plan.framePlan, options),
        options.includesHdr && renderFrameGainMap(services, entries, plan.framePlan, options),
    ]);
}

/**
 * Renders `content`, which is `{entries, frame?}`, into a JPEG or PNG with metadata. Returns
 * `{bytes, isReduced, isHdrLost}`. `isHdrLost` tells that a damaged gain map was left out.
 */
export async function renderExport(services, content, options, { signal, onProgress } = {}) {
    const { decoder, engine } = services;
    const { entries } = content;
    const { format, quality, credit, keepHdr = true, keepLocation = false } = options;
    const plan = await planExport(services, content, options);
    if (format === 'jpeg' && getLongEdge(plan) > MAX_JPEG_EDGE) {
        throw new UserError(`A JPEG can't be over ${MAX_JPEG_EDGE} pixels long. Choose a smaller size.`);
    }
    const includesHdr = keepHdr && format === 'jpeg' && entries.some(hasHdr);
    const renderOptions = { format, quality, includesHdr, signal, onProgress };
    const memoryShare = Math.max(...[plan, ...entries.map(({ photo }) => photo)].map(decoder.getMemoryShare));
    const rendering = engine.enqueue(() => renderContent(services, entries, plan, renderOptions), {
        signal,
        memoryShare,
    });
    // A codec cannot be interrupted, so a canceled job finishes its current step after this has rejected.
    const [{ bytes, ...imageInfo }, gainMap] = await rejectOnAbort(rendering, signal);

    const sdrBytes = writeMetadata(bytes, { ...imageInfo, photo: describeFile(entries, credit), keepLocation });
    return {
        bytes: gainMap ? appendGainMap(sdrBytes, gainMap) : sdrBytes,
        isReduced: plan.isReduced,
        isHdrLost: includesHdr && !gainMap,
    };
}
