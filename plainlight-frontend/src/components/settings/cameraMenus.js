import { ASPECT_RATIOS } from '../../photos/library/aspectRatio';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';

/** The top bar's menus, in order, by option name. A choice without an icon shows its label in the bar. */
export const CAMERA_MENUS = {
    flash: {
        label: 'Flash',
        choices: [
            { value: 'off', label: 'Off', icon: 'flash-off' },
            { value: 'auto', label: 'Auto', icon: 'flash-auto' },
            { value: 'on', label: 'On', icon: 'flash' },
        ],
    },
    aspect: {
        label: 'Aspect ratio',
        choices: Object.keys(ASPECT_RATIOS).map((value) => ({ value, label: value })),
    },
    format: {
        label: 'Format',
        choices: ['jpeg', 'heif', 'raw'].map((value) => ({ value, label: PHOTO_FORMATS[value].label })),
    },
    grid: {
        label: 'Grid',
        choices: [
            { value: 'off', label: 'Off', icon: 'grid-off' },
            { value: 'thirds', label: 'Thirds', icon: 'grid' },
            { value: 'golden', label: 'Golden ratio', icon: 'pound' },
        ],
    },
    timerSeconds: {
        label: 'Timer',
        choices: [
            { value: 0, label: 'Off', icon: 'timer-outline' },
            { value: 3, label: '3 s', icon: 'timer-3' },
            { value: 10, label: '10 s', icon: 'timer-10' },
        ],
    },
};
