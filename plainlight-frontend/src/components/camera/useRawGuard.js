import union from 'lodash/union';
import { useEffect, useEffectEvent } from 'react';
import { getLensId, resolveFormat } from '../../camera/cameraControls';
import { useNotice } from '../../hooks/useNotice';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';
import { useSettings } from '../settings/useSettings';

/** Some phones report RAW and then fail, or crash, at each shot. This stops offering RAW for such a lens. */
export function useRawGuard({ formats, setOption }) {
    const showNotice = useNotice();
    const { settings, changeSettings } = useSettings();

    function disableRaw(lensId) {
        changeSettings({ failedRawLensIds: union(settings.failedRawLensIds, [lensId]), pendingRawLensId: null });
    }

    const reportEarlierCrash = useEffectEvent(() => {
        if (settings.pendingRawLensId) {
            disableRaw(settings.pendingRawLensId);
            showNotice('Plainlight closed during a RAW shot, so RAW is now off for that lens.');
        }
    });
    useEffect(() => reportEarlierCrash(), []);

    /** Runs `captureFile`, with `pendingRawLensId` stored meanwhile, so that it stays set only after a crash. */
    async function guardCapture(shot, captureFile) {
        await changeSettings({ pendingRawLensId: getLensId(shot) });
        return captureFile().finally(() => changeSettings({ pendingRawLensId: null }));
    }

    /** Turns RAW off for the lens of the failed `shot`, and returns the format that replaces it. */
    function fallBackFromRaw(shot) {
        const format = resolveFormat('heif', formats);
        disableRaw(getLensId(shot));
        setOption('format', format);
        setOption('zoom', shot.zoom);
        showNotice(`RAW doesn't work with this lens, so Plainlight switched to ${PHOTO_FORMATS[format].label}.`);
        return format;
    }

    return { guardCapture, fallBackFromRaw };
}
