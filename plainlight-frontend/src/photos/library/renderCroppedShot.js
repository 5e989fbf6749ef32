import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { DEFAULT_EDIT } from '../../edits/edit';
import { ignoreUnlessAborted } from '../../utilities/abort';
import { renderPhotoGainMap } from '../export/renderGainMap';
import { copyCameraMetadata } from '../metadata/copyCameraMetadata';
import { appendGainMap } from '../metadata/gainMap/ultraHdr';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { stripMetadata, writeMetadata } from '../metadata/writeMetadata';

const IMAGE_OPTIONS = { format: 'jpeg', quality: 96 };
const EXIF_THUMBNAIL_OPTIONS = { format: 'jpeg', quality: 75, longEdge: 160 };

/**
 * Resolves to `{bytes, width, height}` of a shot cropped to `cropRect`. That file replaces the camera's, so it keeps
 * all of its metadata and its gain map. Resolves to null if the shot has a gain map that fails to decode or render.
 */
export async function renderCroppedShot(context, photo, cropRect) {
    const { decoder, engine, files } = context;
    const edit = { ...DEFAULT_EDIT, cropRect };
    const source = await decoder.openFullSource(photo);
    try {
        const { colorSpace } = source;
        const { bytes, width, height } = await engine.renderEncoded(source, edit, { ...IMAGE_OPTIONS, colorSpace });
        const thumbnail = await engine.renderEncoded(source, edit, EXIF_THUMBNAIL_OPTIONS);
        const gainMap = await renderPhotoGainMap(context, { photo, edit }, source).catch(ignoreUnlessAborted);
        const cameraBytes = await files.readBytes(photo.fileUri);
        if (!gainMap && inspectPhoto(cameraBytes).isHdr) {
            return null;
        }

        const image = { bytes, width, height, colorSpace, thumbnailBytes: stripMetadata(thumbnail.bytes) };
        const copy = attempt(copyCameraMetadata, cameraBytes, image);
        // A camera that writes no usable EXIF, such as a webcam, leaves only what the record knows.
        const sdrBytes = isError(copy) ? writeMetadata(bytes, { ...image, photo, keepLocation: true }) : copy;
        return { bytes: gainMap ? appendGainMap(sdrBytes, gainMap) : sdrBytes, width, height };
    } finally {
        source.dispose();
    }
}
