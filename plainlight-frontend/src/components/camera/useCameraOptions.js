import { useState } from 'react';
import { useSettings } from '../settings/useSettings';

/** Like useState, but returns to `defaultValue` whenever that changes. */
function useStateWithDefault(defaultValue) {
    const [state, setState] = useState({ defaultValue, value: defaultValue });
    if (state.defaultValue !== defaultValue) {
        setState({ defaultValue, value: defaultValue });
    }
    return [state.value, (value) => setState({ defaultValue, value })];
}

/** Returns `[options, setOption(name, value)]`. The grid is a stored setting; the rest last until the app closes. */
export function useCameraOptions() {
    const { settings, changeSettings } = useSettings();
    const { defaultAspect, defaultFormat, grid } = settings;
    const [aspect, setAspect] = useStateWithDefault(defaultAspect);
    const [format, setFormat] = useStateWithDefault(defaultFormat);
    const [flash, setFlash] = useState('off');
    const [timerSeconds, setTimerSeconds] = useState(0);
    const [position, setPosition] = useState('back');

    const setters = {
        aspect: setAspect,
        format: setFormat,
        flash: setFlash,
        timerSeconds: setTimerSeconds,
        position: setPosition,
        grid: (value) => changeSettings({ grid: value }),
    };
    return [{ aspect, format, flash, timerSeconds, position, grid }, (name, value) => setters[name](value)];
}
