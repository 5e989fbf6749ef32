import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLibraryValue } from '../../../hooks/useLibraryValue';
import { dismissRebuildNotice, selectRebuildProgress } from '../../../store/librarySlice';
import { formatCount } from '../../../utilities/formatCount';
import ActionButton from '../../ActionButton';
import BottomSheet from '../../BottomSheet';
import FileProblem from '../FileProblem';
import { DAMAGED_EDIT_MESSAGE, describePhoto } from '../photoText';
import { useLibraryActions } from '../useLibraryActions';
import QuarantinedFile from './QuarantinedFile';
import RecoveryBanner from './RecoveryBanner';

const listQuarantinedPhotos = (library) => library.listPhotos({ state: 'quarantined' });
const listPhotosWithDamagedEdits = (library) => library.listPhotosWithDamagedEdits();
const concernsDamagedEdit = ({ savedPhotos }) => savedPhotos.some((photo) => photo.isEditDamaged !== undefined);

/** Reports storage faults: a rebuilt database, quarantined files and damaged edits. */
export default function RecoveryBanners() {
    const dispatch = useDispatch();
    const { acknowledgeDamagedEdits } = useLibraryActions();
    const rebuildProgress = useSelector(selectRebuildProgress);
    const quarantinedPhotos = useLibraryValue(listQuarantinedPhotos).value ?? [];
    const damagedPhotos = useLibraryValue(listPhotosWithDamagedEdits, concernsDamagedEdit).value ?? [];
    const [openSheetName, setOpenSheetName] = useState(null);
    const closeSheet = () => setOpenSheetName(null);

    function dismissDamagedEdits() {
        closeSheet();
        acknowledgeDamagedEdits(damagedPhotos.map((photo) => photo.id));
    }

    return (
        <>
            {rebuildProgress !== null && rebuildProgress < 1 && (
                <RecoveryBanner message={`Repairing your library: ${Math.floor(rebuildProgress * 100)}%`} />
            )}
            {rebuildProgress === 1 && (
                <RecoveryBanner
                    message="Your library's index was damaged, so Plainlight rebuilt it from your photos."
                    action={{ label: 'OK', onPress: () => dispatch(dismissRebuildNotice()) }}
                />
            )}
            {quarantinedPhotos.length > 0 && (
                <RecoveryBanner
                    message={`${formatCount(quarantinedPhotos.length, 'file')} set aside`}
                    action={{ label: 'Review', onPress: () => setOpenSheetName('quarantine') }}
                />
            )}
            {damagedPhotos.length > 0 && (
                <RecoveryBanner
                    message={`${formatCount(damagedPhotos.length, 'edit')} couldn't be read`}
                    action={{ label: 'Details', onPress: () => setOpenSheetName('damagedEdits') }}
                />
            )}
            {openSheetName === 'quarantine' && quarantinedPhotos.length > 0 && (
                <BottomSheet title="Set aside" onDismiss={closeSheet}>
                    {quarantinedPhotos.map((photo) => (
                        <QuarantinedFile key={photo.id} photo={photo} />
                    ))}
                </BottomSheet>
            )}
            {openSheetName === 'damagedEdits' && (
                <BottomSheet
                    title="Damaged edits"
                    onDismiss={closeSheet}
                    footer={<ActionButton label="Done" onPress={dismissDamagedEdits} />}
                >
                    {damagedPhotos.map((photo) => (
                        <FileProblem
                            key={photo.id}
                            name={photo.name ?? describePhoto(photo)}
                            reason={DAMAGED_EDIT_MESSAGE}
                        />
                    ))}
                </BottomSheet>
            )}
        </>
    );
}
