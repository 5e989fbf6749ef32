/**
 * What a one-tap Share or Save uses, and what the options sheet starts from. `format` is 'jpeg' or 'png'.
 * `longEdge` and `maxWidth` limit the size in pixels, unless they are null.
 */
export const DEFAULT_EXPORT_OPTIONS = { format: 'jpeg', quality: 92, longEdge: null, maxWidth: null };

/** The `format` that copies the stored file byte for byte. It is never remembered, nor are `keepHdr` and `keepLocation`. */
export const ORIGINAL_FORMAT = 'original';
