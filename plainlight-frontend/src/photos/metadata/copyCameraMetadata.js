// A shot that is cropped to its ratio replaces its original, so it keeps the camera's segments. The EXIF block is
// patched where it stands, because a maker note holds offsets that would break if it moved.
import { WORKING_PROFILES } from '../../engine/color/colorProfiles';
import { encodeIccProfile } from '../../engine/color/encodeIccProfile';
import { concatBytes, createView, encodeText, readText } from '../../utilities/bytes';
import {
    encodeIccSegment,
    encodeSegment,
    getPayload,
    hasKind,
    joinSegments,
    SEGMENT_KINDS,
    splitSegments,
} from './containers/jpeg';
import { ENTRY_LENGTH, isLittleEndian, openDirectory } from './containers/tiffDirectory';
import { TAGS, UPRIGHT_ORIENTATION } from './encodeExif';
import { removeContainerDeclarations } from './gainMap/gainMapMetadata';

// A JPEG segment's 65,535 bytes, less its length field and the EXIF prefix.
const MAX_EXIF_LENGTH = 65_527;
// These describe the uncropped pixels, or the images that followed them.
const OBSOLETE_KINDS = ['icc', 'multiPicture', 'isoGainMap', 'contentCredentials'].map((name) => SEGMENT_KINDS[name]);

/** Overwrites the SHORT or LONG value of `tag`, if `directory` has that tag. */
function setTagValue(exifBytes, directory, tag, value) {
    const { start, end } = directory.findEntry(tag) ?? {};
    if (end - start === 2) {
        createView(exifBytes).setUint16(start, value, isLittleEndian(exifBytes));
    } else if (end - start === 4) {
        createView(exifBytes).setUint32(start, value, isLittleEndian(exifBytes));
    }
}

/** The camera's thumbnail shows what was cropped away. Its directory is linked from the end of the first one. */
function replaceThumbnail(exifBytes, firstDirectory, thumbnailBytes) {
    const view = createView(exifBytes);
    const littleEndian = isLittleEndian(exifBytes);
    const linkOffset = firstDirectory.offset + 2 + ENTRY_LENGTH * view.getUint16(firstDirectory.offset, littleEndian);
    const directoryOffset = view.getUint32(linkOffset, littleEndian);
    if (directoryOffset === 0) {
        return exifBytes;
    }
    const directory = openDirectory(exifBytes, directoryOffset);
    const [start = exifBytes.length] = directory.readNumbers(TAGS.thumbnailOffset);
    const [length = 0] = directory.readNumbers(TAGS.thumbnailLength);
    exifBytes.fill(0, start, start + length);
    const isLast = exifBytes.subarray(start).every((byte) => byte === 0);
    const newStart = isLast ? Math.min(start, exifBytes.length) : exifBytes.length;
    if (length === 0 || newStart + thumbnailBytes.length > MAX_EXIF_LENGTH) {
        view.setUint32(linkOffset, 0);
        return exifBytes;
    }
    setTagValue(exifBytes, directory, TAGS.orientation, UPRIGHT_ORIENTATION);
    setTagValue(exifBytes, directory, TAGS.thumbnailOffset, newStart);
    setTagValue(exifBytes, directory, TAGS.thumbnailLength, thumbnailBytes.length);
    return concatBytes([exifBytes.subarray(0, newStart), thumbnailBytes]);
}

function patchExif(cameraExifBytes, { width, height, thumbnailBytes }) {
    const exifBytes = new Uint8Array(cameraExifBytes);
    const firstDirectory = openDirectory(exifBytes);
    setTagValue(exifBytes, firstDirectory, TAGS.orientation, UPRIGHT_ORIENTATION);
    setTagValue(exifBytes, firstDirectory, TAGS.imageWidth, width);
    setTagValue(exifBytes, firstDirectory, TAGS.imageHeight, height);
    for (const offset of firstDirectory.readNumbers(TAGS.exifDirectory)) {
        const exifDirectory = openDirectory(exifBytes, offset);
        setTagValue(exifBytes, exifDirectory, TAGS.pixelWidth, width);
        setTagValue(exifBytes, exifDirectory, TAGS.pixelHeight, height);
    }
    return replaceThumbnail(exifBytes, firstDirectory, thumbnailBytes);
}

function copySegment(segment, croppedImage) {
    const { exif, xmp } = SEGMENT_KINDS;
    if (hasKind(segment, exif)) {
        return encodeSegment(exif, patchExif(getPayload(segment, exif), croppedImage));
    }
    if (hasKind(segment, xmp)) {
        return encodeSegment(xmp, encodeText(removeContainerDeclarations(readText(getPayload(segment, xmp)))));
    }
    return OBSOLETE_KINDS.some((kind) => hasKind(segment, kind)) ? [] : segment.bytes;
}

/**
 * Returns `croppedImage`, an upright JPEG as `{bytes, width, height, colorSpace, thumbnailBytes}`, with the metadata of
 * the JPEG `cameraBytes`. Throws if the camera's EXIF is missing or malformed.
 */
export function copyCameraMetadata(cameraBytes, croppedImage) {
    const { metadataSegments } = splitSegments(cameraBytes);
    if (!metadataSegments.some((segment) => hasKind(segment, SEGMENT_KINDS.exif))) {
        throw new Error('cameraBytes has no EXIF segment');
    }
    return joinSegments(splitSegments(croppedImage.bytes), [
        ...metadataSegments.map((segment) => copySegment(segment, croppedImage)),
        encodeIccSegment(encodeIccProfile(WORKING_PROFILES[croppedImage.colorSpace])),
    ]);
}
