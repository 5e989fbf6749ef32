import { useState } from 'react';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utilities/formatCount';
import ConfirmSheet from '../ConfirmSheet';
import { useLibraryActions } from '../library/useLibraryActions';
import ChoiceSetting from './ChoiceSetting';
import { useSettings } from './useSettings';

const RETENTION_OPTIONS = [7, 14, 30, 60, 90].map((value) => ({ value, label: formatCount(value, 'day') }));

/** The days that a photo stays in the bin. It asks before a shorter time removes any. */
export default function RetentionSetting() {
    const { library } = useServices();
    const showNotice = useNotice();
    const { settings, changeSettings } = useSettings();
    const { purgePhotos } = useLibraryActions();
    const [request, setRequest] = useState(null);

    async function requestRetention(binDays) {
        const expiredIds = await library.listExpiredIds(binDays).catch(() => null);
        if (!expiredIds) {
            showNotice("Couldn't check the recycle bin. Please try again.");
        } else if (expiredIds.length > 0) {
            setRequest({ binDays, expiredIds });
        } else {
            changeSettings({ binDays });
        }
    }

    function confirmRetention() {
        setRequest(null);
        changeSettings({ binDays: request.binDays });
        purgePhotos(request.expiredIds);
    }

    return (
        <>
            <ChoiceSetting
                icon="delete-clock-outline"
                label="Keep in recycle bin"
                options={RETENTION_OPTIONS}
                value={settings.binDays}
                onChange={requestRetention}
            />
            {request && (
                <ConfirmSheet
                    title={`Keep for ${request.binDays} days?`}
                    message={`This permanently deletes ${formatCount(request.expiredIds.length, 'photo')} already in the bin for longer.`}
                    confirmLabel="Change and delete"
                    onConfirm={confirmRetention}
                    onCancel={() => setRequest(null)}
                />
            )}
        </>
    );
}
