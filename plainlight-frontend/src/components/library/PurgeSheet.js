import { formatCount } from '../../utilities/formatCount';
import ConfirmSheet from '../ConfirmSheet';
import { useLibraryActions } from './useLibraryActions';

/** Asks before it deletes `photos` permanently. `onClose` receives whether the user confirmed. */
export default function PurgeSheet({ title = 'Delete permanently?', photos, onClose }) {
    const { purgePhotos } = useLibraryActions();

    function confirmPurge() {
        onClose(true);
        purgePhotos(photos.map((photo) => photo.id));
    }

    return (
        <ConfirmSheet
            title={title}
            message={`${formatCount(photos.length, 'photo')} will be gone for good, along with any edits. You can't undo this.`}
            confirmLabel={`Delete ${formatCount(photos.length, 'photo')}`}
            onConfirm={confirmPurge}
            onCancel={() => onClose(false)}
        />
    );
}
