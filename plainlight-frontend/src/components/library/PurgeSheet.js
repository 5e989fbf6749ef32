import { formatCount } from '../../utilities/formatCount';
import ConfirmSheet from '../ConfirmSheet';
import { useLibraryActions } from './useLibraryActions';

/** Asks before it deletes `photoIds` permanently. `onClose` receives whether the user confirmed. */
export default function PurgeSheet({ title = 'Delete permanently?', photoIds, onClose }) {
    const { purgePhotos } = useLibraryActions();

    function confirmPurge() {
        onClose(true);
        purgePhotos(photoIds);
    }

    return (
        <ConfirmSheet
            title={title}
            message={`${formatCount(photoIds.length, 'photo')} will be gone for good, along with any edits. You can't undo this.`}
            confirmLabel={`Delete ${formatCount(photoIds.length, 'photo')}`}
            onConfirm={confirmPurge}
            onCancel={() => onClose(false)}
        />
    );
}
