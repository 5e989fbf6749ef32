export const MAX_PRESET_NAME_LENGTH = 60;

export function normalizePresetName(name) {
    const characters = [...name.replace(/\s+/g, ' ').trim()];
    return characters.slice(0, MAX_PRESET_NAME_LENGTH).join('') || 'Preset';
}

/** Normalizes `requestedName`, and appends a number if it is among `takenNames`: "Dusk", "Dusk 2", "Dusk 3". */
export function createUniquePresetName(requestedName, takenNames) {
    const baseName = normalizePresetName(requestedName);
    let name = baseName;
    for (let suffix = 2; takenNames.includes(name); suffix += 1) {
        name = `${baseName} ${suffix}`;
    }
    return name;
}
