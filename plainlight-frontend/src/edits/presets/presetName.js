export const MAX_PRESET_NAME_LENGTH = 60;

/** Normalises `requestedName`, and appends a number if it is among `takenNames`: "Dusk", "Dusk 2", "Dusk 3". */
export function createUniquePresetName(requestedName, takenNames) {
    const characters = [...requestedName.replace(/\s+/g, ' ').trim()];
    const baseName = characters.slice(0, MAX_PRESET_NAME_LENGTH).join('') || 'Preset';
    let name = baseName;
    for (let suffix = 2; takenNames.includes(name); suffix += 1) {
        name = `${baseName} ${suffix}`;
    }
    return name;
}
