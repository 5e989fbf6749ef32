import { EVERYDAY_PRESETS } from './everydayPresets';
import { FILM_PRESETS } from './filmPresets';
import { MONOCHROME_PRESETS } from './monochromePresets';

const STYLED_GROUPS = ['curves', 'hsl', 'grading'];

// The photo may have Lightroom's style switched on, in which the same values give another look.
function addDefaultStyle(params) {
    const entries = STYLED_GROUPS.filter((group) => group in params).map((group) => [group, 0]);
    return { ...params, lightroomStyle: Object.fromEntries(entries) };
}

// Edit stacks store the id, so renaming a preset deselects it on the photos that use it. Their Params are unaffected.
function listPresets(paramsByName) {
    return Object.entries(paramsByName).map(([name, params]) => ({
        id: name.toLowerCase(),
        name,
        params: addDefaultStyle(params),
        builtIn: true,
    }));
}

export const BUILT_IN_PRESET_GROUPS = {
    Everyday: listPresets(EVERYDAY_PRESETS),
    Film: listPresets(FILM_PRESETS),
    Mono: listPresets(MONOCHROME_PRESETS),
};
