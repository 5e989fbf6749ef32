import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import { getUserMessage } from '../../../utilities/UserError';
import ActionButton from '../../ActionButton';
import ConfirmSheet from '../../ConfirmSheet';
import FileProblem from '../FileProblem';
import { describePhoto } from '../photoText';
import PurgeSheet from '../PurgeSheet';

export default function QuarantinedFile({ photo }) {
    const { files, library, shareSheet } = useServices();
    const showNotice = useNotice();
    const [isConfirmingPurge, setIsConfirmingPurge] = useState(false);
    const [isConfirmingShare, setIsConfirmingShare] = useState(false);
    const showError = (error) => showNotice(getUserMessage(error));

    function retryPhoto() {
        library.retryPhoto(photo.id).then(() => showNotice('The photo is back in your library'), showError);
    }

    // The exporter would open the file, which is what failed.
    function shareFile() {
        setIsConfirmingShare(false);
        const file = { uri: files.getUri(photo.fileUri), name: photo.fileUri.split('/').pop(), mimeType: 'image/*' };
        shareSheet.shareFiles([file]).catch(showError);
    }

    return (
        <View>
            <FileProblem name={photo.name ?? describePhoto(photo)} reason={photo.quarantineReason} />
            <View style={styles.actions}>
                <ActionButton variant="text" label="Try again" onPress={retryPhoto} />
                <ActionButton variant="text" label="Share original" onPress={() => setIsConfirmingShare(true)} />
                <ActionButton variant="text" label="Delete" onPress={() => setIsConfirmingPurge(true)} />
            </View>
            {isConfirmingShare && (
                <ConfirmSheet
                    title="Share the original file?"
                    message="An original goes with nothing removed. Plainlight couldn't check this one, so it may hold your location, serial numbers or a motion video."
                    confirmLabel="Share anyway"
                    onConfirm={shareFile}
                    onCancel={() => setIsConfirmingShare(false)}
                />
            )}
            {isConfirmingPurge && <PurgeSheet photoIds={[photo.id]} onClose={() => setIsConfirmingPurge(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -16 },
});
