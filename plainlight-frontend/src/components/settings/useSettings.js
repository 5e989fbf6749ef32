import { useDispatch, useSelector } from 'react-redux';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { selectSettings, updateSettings } from '../../store/settingsSlice';

export function useSettings() {
    const dispatch = useDispatch();
    const { cameras } = useServices();
    const showNotice = useNotice();
    const settings = useSelector(selectSettings);

    function changeSettings(changes, failureMessage = "Couldn't save that setting. Please try again.") {
        return dispatch(updateSettings(changes)).catch(() => showNotice(failureMessage));
    }

    /** Sets the switch `key`, which turns on only if `requestPermission()` resolves to true. */
    async function changePermittedSwitch(key, isOn, { requestPermission, deniedMessage }) {
        if (isOn && !(await requestPermission())) {
            showNotice(deniedMessage, { label: 'Settings', onPress: () => cameras.openSettings() });
        } else {
            await changeSettings({ [key]: isOn });
        }
    }

    return { settings, changeSettings, changePermittedSwitch };
}
