import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useNotice } from '../../hooks/useNotice';
import { deleteAccount, signOut } from '../../store/sessionSlice';
import { palette, sharedStyles } from '../../styles/theme';
import ActionButton from '../ActionButton';
import ConfirmSheet from '../ConfirmSheet';
import { getAccountMessage } from './accountText';

export default function AccountActions() {
    const dispatch = useDispatch();
    const showNotice = useNotice();
    const [isConfirming, setIsConfirming] = useState(false);
    const [isDeleting, setIsDeleting] = useState(false);
    const showError = (error) => showNotice(getAccountMessage(error));

    async function confirmDeletion() {
        setIsConfirming(false);
        setIsDeleting(true);
        await dispatch(deleteAccount()).then(() => showNotice('Account deleted'), showError);
        setIsDeleting(false);
    }

    return (
        <View style={[sharedStyles.row, styles.actions]}>
            <ActionButton
                variant="text"
                label="Sign out"
                disabled={isDeleting}
                onPress={() => dispatch(signOut()).catch(showError)}
            />
            <ActionButton
                variant="text"
                label="Delete account"
                textColor={palette.muted}
                loading={isDeleting}
                disabled={isDeleting}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmSheet
                    title="Delete your account?"
                    message="Your address, any membership and your recent AI suggestions are erased for good. Your photos and edits stay on this phone."
                    confirmLabel="Delete for good"
                    onConfirm={confirmDeletion}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -16, marginBottom: -10 },
});
