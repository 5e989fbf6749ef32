// How the albums, presets and settings of a library and of a backup's manifest meet, in both directions.
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import omit from 'lodash/omit';
import union from 'lodash/union';
import { createUniquePresetName } from '../../edits/presets/presetName';

const EMPTY_MANIFEST = { albums: [], presets: [], settings: {} };
// Location needs this phone's permission, and a RAW failure describes one phone's camera.
const DEVICE_SETTING_KEYS = ['location', 'failedRawLensIds', 'pendingRawLensId'];

/** `knownIds` are the albums and presets that this library has had, so one that it now lacks was deleted here. */
async function addKnownIds(userFiles, { albums, presets }) {
    const ids = map([...albums, ...presets], 'id');
    const { knownIds } = await userFiles.backup.updateValue((state) => ({
        ...state,
        knownIds: union(state.knownIds, ids),
    }));
    return knownIds;
}

/**
 * Resolves to the `{albums, presets, settings}` of the next manifest. What another library put in `manifest` stays, or a
 * backup after a reinstall would erase it.
 */
export async function collectUserFiles(userFiles, manifest = EMPTY_MANIFEST) {
    const albums = await userFiles.albums.readValue();
    const presets = await userFiles.presets.readValue();
    const knownIds = new Set(await addKnownIds(userFiles, { albums, presets }));
    const isUnknown = ({ id }) => !knownIds.has(id);
    return {
        albums: [...albums, ...manifest.albums.filter(isUnknown)],
        presets: [...presets, ...manifest.presets.filter(isUnknown)],
        settings: { ...manifest.settings, ...(await userFiles.settings.readValue()) },
    };
}

function findSameAlbum(albums, { id, name }) {
    return (
        albums.find((album) => album.id === id) ??
        albums.find((album) => album.name.toLowerCase() === name.toLowerCase())
    );
}

function addAlbum(albums, album) {
    return findSameAlbum(albums, album) ? albums : [...albums, album];
}

function addPreset(presets, preset) {
    const isSamePreset = (other) => other.id === preset.id || isEqual(omit(other, 'id'), omit(preset, 'id'));
    return presets.some(isSamePreset)
        ? presets
        : [...presets, { ...preset, name: createUniquePresetName(preset.name, map(presets, 'name')) }];
}

async function restoreSettings({ library, userFiles }, settings) {
    const isBinEmpty = (await library.listPhotoIds({ state: 'trashed' }, { limit: 1 })).length === 0;
    // A shorter retention would purge the photos in this phone's bin.
    const restoredSettings = omit(settings, isBinEmpty ? DEVICE_SETTING_KEYS : [...DEVICE_SETTING_KEYS, 'binDays']);
    await userFiles.settings.updateValue((localSettings) => ({ ...restoredSettings, ...localSettings }));
}

/** Adds what the library lacks. Resolves to a map from the id of each album in `manifest` to its id in the library. */
export async function restoreUserFiles(context, manifest = EMPTY_MANIFEST) {
    const { userFiles } = context;
    const albums = await userFiles.albums.updateValue((localAlbums) => manifest.albums.reduce(addAlbum, localAlbums));
    await userFiles.presets.updateValue((localPresets) => manifest.presets.reduce(addPreset, localPresets));
    await restoreSettings(context, manifest.settings);
    await addKnownIds(userFiles, manifest);
    return new Map(manifest.albums.map((album) => [album.id, findSameAlbum(albums, album).id]));
}
