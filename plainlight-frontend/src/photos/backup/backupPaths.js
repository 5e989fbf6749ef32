// The names in a backup, which docs/backup.md describes. They hold enough to tell what has changed from a listing alone.
import CRC32 from 'crc-32';
import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';
import { formatCaptureTime } from '../metadata/formatExif';

export const BACKUP_DIRECTORY_NAME = 'Plainlight Backup';
export const SUBDIRECTORY_PATTERN = /^(Originals|Edits|LUTs)(\/[^/]+)?$/;

const HASH_PREFIX_LENGTH = 12;
// Most file systems allow 255 bytes in a name, and a character takes up to four.
const MAX_STEM_LENGTH = 50;
const EXTENSIONS = Object.values(PHOTO_FORMATS).map(({ extension }) => extension);

const PATH_PATTERNS = {
    manifests: /^plainlight-backup-(?<sequence>\d+)\.json$/,
    originals: /^Originals\/.*_(?<hashPrefix>[0-9a-f]{12})\.(?<extension>\w+)$/,
    sidecars: /^Edits\/.\/(?<photoId>[^_]+)_(?<hashPrefix>[0-9a-f]{12})_(?<sequence>\d+)_(?<fingerprint>\w+)\.json$/,
    luts: /^LUTs\/(?<lutId>[0-9a-f]{64})\.lut$/,
};

export const getHashPrefix = (contentHash) => contentHash.slice(0, HASH_PREFIX_LENGTH);
export const getManifestPath = (sequence) => `plainlight-backup-${sequence}.json`;
export const getLutBackupPath = (lutId) => `LUTs/${lutId}.lut`;
export const isManifestName = (name) => PATH_PATTERNS.manifests.test(name);
export const getSequence = (file) => Number(file.sequence);

export function getNextSequence(files) {
    return files.length > 0 ? getSequence(maxBy(files, getSequence)) + 1 : 1;
}

/** Returns the CRC-32 of `value` as JSON, in hexadecimal. */
export function computeChecksum(value) {
    return (CRC32.str(JSON.stringify(value)) >>> 0).toString(16).padStart(8, '0');
}

/** The name has only characters that FAT, exFAT and cloud drives accept. The hash keeps equal names apart. */
export function getOriginalBackupPath(photo, contentHash) {
    const name = photo.name?.replace(/\.\w+$/, '') || `Plainlight_${formatCaptureTime(photo, 'yyyyMMdd_HHmmss')}`;
    const characters = [...name.normalize().replace(/[^\p{L}\p{M}\p{N}-]+/gu, '_')];
    const stem = characters.slice(0, MAX_STEM_LENGTH).join('');
    const month = (photo.exif.localTime ?? photo.capturedAt).slice(0, 7);
    return `Originals/${month}/${stem}_${getHashPrefix(contentHash)}.${photo.fileUri.split('.').pop()}`;
}

/** An id's last digit is random, so it spreads the files over 16 directories. FAT32 fits about 9,000 of them in one. */
export function getSidecarPath({ photoId, hashPrefix, sequence, fingerprint }) {
    return `Edits/${photoId.at(-1)}/${photoId}_${hashPrefix}_${sequence}_${fingerprint}.json`;
}

/** Returns `{manifests, originals, sidecars, luts}`, each file with the parts of its name. It ignores any other file. */
export function classifyFiles(files) {
    const filesByKind = mapValues(PATH_PATTERNS, (pattern) =>
        files.flatMap((file) => {
            const match = pattern.exec(file.path);
            return match ? { ...file, ...match.groups } : [];
        }),
    );
    // Another editor may keep an .xmp file beside an original.
    return { ...filesByKind, originals: filesByKind.originals.filter((file) => EXTENSIONS.includes(file.extension)) };
}
