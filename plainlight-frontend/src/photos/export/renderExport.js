import { rejectOnAbort } from '../../utilities/abort';
import { UserError } from '../../utilities/UserError';
import { writeMetadata } from '../metadata/writeMetadata';
import { describeFile, planExport } from './exportContent';
import { renderFrame } from './renderFrame';
import { renderFromOriginal } from './renderFromOriginal';

// libjpeg's JPEG_MAX_DIMENSION.
const MAX_JPEG_EDGE = 65_500;

function renderPhoto(services, entry, { format, quality, ...options }) {
    return renderFromOriginal(services, entry, options, async (source, renderOptions) => {
        // `releaseSource` frees the decoded photo before the encoder allocates its own buffer.
        const encoded = await services.engine.renderEncoded(source, entry.edit, {
            ...renderOptions,
            format,
            quality,
            releaseSource: source.dispose,
        });
        return { ...encoded, colorSpace: renderOptions.colorSpace };
    });
}

/** Renders `content`, which is `{entries, frame?}`, into a JPEG or PNG with metadata. Returns `{bytes, isReduced}`. */
export async function renderExport(services, content, options, { signal, onProgress } = {}) {
    const { entries } = content;
    const { format, quality, credit, keepLocation = false } = options;
    const { width, height, framePlan, isReduced } = await planExport(services, content, options);
    if (format === 'jpeg' && Math.max(width, height) > MAX_JPEG_EDGE) {
        throw new UserError(`A JPEG can't be over ${MAX_JPEG_EDGE} pixels long. Choose a smaller size.`);
    }
    const renderOptions = { format, quality, signal, onProgress };
    const renderContent = () =>
        framePlan
            ? renderFrame(services, entries, framePlan, renderOptions)
            : renderPhoto(services, entries[0], { ...renderOptions, longEdge: Math.max(width, height) });
    const rendering = services.engine.enqueue(renderContent, { priority: 'user', signal });
    // A codec cannot be interrupted, so a canceled job finishes its current step after this has rejected.
    const { bytes, ...imageInfo } = await rejectOnAbort(rendering, signal);
    const photo = describeFile(entries, credit);
    return { bytes: writeMetadata(bytes, { ...imageInfo, photo, keepLocation }), isReduced };
}
