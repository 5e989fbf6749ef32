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

/**
 * Returns `[options, setOption(name, value)]`, where the value of `zoom`, `ev` or `manual` may be an updater function.
 * The grid and the resolution are stored settings. The rest last until the app closes.
 */
export function useCameraOptions() {
    const { settings, changeSettings } = useSettings();
    const { defaultAspect, defaultFormat, grid, isFullResolution } = settings;
    const [aspect, setAspect] = useStateWithDefault(defaultAspect);
    const [format, setFormat] = useStateWithDefault(defaultFormat);
    const [flash, setFlash] = useState('off');
    const [timerSeconds, setTimerSeconds] = useState(0);
    const [position, setPosition] = useState('back');
    const [zoom, setZoom] = useState(1);
    const [ev, setEv] = useState(0);
    const [manual, setManual] = useState(null);

    function switchPosition(value) {
        setPosition(value);
        setZoom(1);
        setEv(0);
        setManual(null);
    }

    const setters = {
        aspect: setAspect,
        format: setFormat,
        flash: setFlash,
        timerSeconds: setTimerSeconds,
        position: switchPosition,
        zoom: setZoom,
        ev: setEv,
        manual: setManual,
        grid: (value) => changeSettings({ grid: value }),
    };
    const options = { aspect, format, flash, timerSeconds, position, zoom, ev, manual, grid, isFullResolution };
    return [options, (name, value) => setters[name](value)];
}
