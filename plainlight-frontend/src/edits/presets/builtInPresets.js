import { EVERYDAY_PRESETS } from './everydayPresets';
import { FILM_PRESETS } from './filmPresets';
import { MONOCHROME_PRESETS } from './monochromePresets';

// Edit stacks store the id, so renaming a preset deselects it on the photos that use it. Their Params are unaffected.
function listPresets(paramsByName) {
    return Object.entries(paramsByName).map(([name, params]) => ({
        id: name.toLowerCase(),
        name,
        params,
        builtIn: true,
    }));
}

export const BUILT_IN_PRESET_GROUPS = {
    Everyday: listPresets(EVERYDAY_PRESETS),
    Film: listPresets(FILM_PRESETS),
    Mono: listPresets(MONOCHROME_PRESETS),
};
