// The two kinds of JSON file in a backup: the manifest, and a sidecar for each photo. docs/backup.md describes them.
import omit from 'lodash/omit';
import { z } from 'zod';
import { RENDERING_VERSION } from '../../edits/editSchema';
import { FORMAT_VERSION } from '../../edits/editStack';
import { parseEditStack } from '../../edits/parseEditStack';
import { encodeText } from '../../utilities/bytes';
import { parseStoredJson } from '../../utilities/parseStoredJson';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';
import { UserError } from '../../utilities/UserError';
import { computeChecksum } from './backupPaths';

const VERSIONS = { backup: 1, editStack: FORMAT_VERSION, rendering: RENDERING_VERSION };
const ID_PATTERN = /^[0-9a-f-]{36}$/;

// They describe files and pending work of one phone. Dropping them also keeps a backup from naming a local path.
const LOCAL_RECORD_FIELDS = [
    'fileUri',
    'editId',
    'editPaths',
    'isEdited',
    'isEditDamaged',
    'isSystemSavePending',
    'isThumbnailStale',
    'systemCopy.path',
    'thumbnailPath',
    'workingCopyByteCount',
    'workingCopyHash',
    'workingCopyPath',
];

const namedItemSchema = z.looseObject({ id: z.string(), name: z.string() });

const manifestSchema = z.object({
    photoCount: z.int(),
    lutCount: z.int(),
    albums: z.array(namedItemSchema),
    presets: z.array(namedItemSchema),
    settings: z.looseObject({}),
});

const stackSchema = z
    .looseObject({})
    .transform((stack) => parseEditStack(JSON.stringify(stack)))
    .refine(Boolean);

const sidecarSchema = z.object({
    original: z.object({ path: z.string(), contentHash: z.string() }),
    record: z.looseObject({
        id: z.string(),
        state: z.enum(['importing', 'active', 'trashed', 'quarantined']),
        // A quarantined file can be of no known format.
        format: z.enum(Object.keys(PHOTO_FORMATS)).default('jpeg'),
        capturedAt: z.iso.datetime(),
        exif: z.looseObject({}),
        favorite: z.boolean(),
        albumIds: z.array(z.string()),
    }),
    edit: z.object({ revision: z.string(), stack: stackSchema }).nullable(),
    draft: stackSchema.nullable(),
});

function createInvalidFileError(message) {
    return new UserError(message, { code: 'invalid-backup-file' });
}

function encodeDocument(content) {
    return encodeText(JSON.stringify({ versions: VERSIONS, checksum: computeChecksum(content), content }));
}

/** Returns `{content, isIntact}`. `content` is undefined unless it fits `schema`. */
function parseDocument(text, schema) {
    const { versions, checksum, content } = parseStoredJson(text) ?? {};
    if (Object.keys(VERSIONS).some((name) => versions?.[name] > VERSIONS[name])) {
        throw new UserError('This backup was made by a newer version of Plainlight. Update the app to use it.');
    }
    const { success, data } = schema.safeParse(content);
    return { content: data, isIntact: success && checksum === computeChecksum(content) };
}

/** The id and the revision become parts of local paths. */
function hasOnlyInnerPaths({ original, record, edit }) {
    const segments = original.path.split(/[/\\]/);
    const ids = edit ? [record.id, edit.revision] : [record.id];
    return segments[0] === 'Originals' && !segments.includes('..') && ids.every((id) => ID_PATTERN.test(id));
}

export const encodeManifest = encodeDocument;

export function parseManifest(text) {
    const { content, isIntact } = parseDocument(text, manifestSchema);
    if (!isIntact) {
        throw createInvalidFileError('Their latest copy in the backup is damaged.');
    }
    return content;
}

/** A sidecar is `{original: {path, contentHash}, record, edit: {revision, stack} | null, draft | null}`. */
export function encodeSidecar(sidecar) {
    return encodeDocument({ ...sidecar, record: omit(sidecar.record, LOCAL_RECORD_FIELDS) });
}

export function parseSidecar(text) {
    const { content, isIntact } = parseDocument(text, sidecarSchema);
    if (content && !hasOnlyInnerPaths(content)) {
        throw createInvalidFileError('Its edits were refused, because they point to a file outside the backup.');
    }
    if (!isIntact) {
        throw createInvalidFileError('Its latest edits are damaged in the backup.');
    }
    return { ...content, record: omit(content.record, LOCAL_RECORD_FIELDS) };
}
