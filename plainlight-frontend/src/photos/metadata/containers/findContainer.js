import { createUnsupportedError } from '../fileErrors';
import { dng } from './dng';
import { heif } from './heif';
import { jpeg } from './jpeg';
import { png } from './png';
import { webp } from './webp';

const CONTAINERS = [jpeg, heif, dng, png, webp];

/** Identifies a file by its signature. Names are unreliable: Android's picker calls HEIC and DNG copies `.jpeg`. */
export function findContainer(bytes) {
    const container = CONTAINERS.find(({ hasSignature }) => hasSignature(bytes));
    if (!container) {
        throw createUnsupportedError();
    }
    return container;
}
