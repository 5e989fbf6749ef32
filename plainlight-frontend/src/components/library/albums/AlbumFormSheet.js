import { useController, useForm } from 'react-hook-form';
import { HelperText } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { MAX_ALBUM_NAME_LENGTH, saveAlbum } from '../../../store/albumsSlice';
import { getUserMessage } from '../../../utilities/UserError';
import ActionButton from '../../ActionButton';
import BottomSheet from '../../BottomSheet';
import InputRow from '../../InputRow';

/** Renames `album`, or creates one without it. `onSaved` receives the stored album. */
export default function AlbumFormSheet({ album, onSaved, onDismiss }) {
    const dispatch = useDispatch();
    const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { name: album?.name ?? '' } });
    const { field, fieldState } = useController({ control, name: 'name' });
    useAnnouncement(fieldState.error?.message);

    const submitForm = handleSubmit(async ({ name }) => {
        try {
            onSaved(await dispatch(saveAlbum({ ...album, name })));
        } catch (error) {
            setError('name', { message: getUserMessage(error, "Couldn't save the album. Please try again.") });
        }
    });

    return (
        <BottomSheet
            title={album ? 'Rename album' : 'New album'}
            closesOnGesture={!formState.isDirty}
            onDismiss={onDismiss}
            footer={
                <ActionButton
                    label={album ? 'Rename' : 'Create'}
                    disabled={formState.isSubmitting}
                    onPress={submitForm}
                />
            }
        >
            <InputRow
                label="Album name"
                autoFocus
                maxLength={MAX_ALBUM_NAME_LENGTH}
                returnKeyType="done"
                // A Portal passes props on one commit late, so with `value` a phone would revert each keystroke first.
                defaultValue={album?.name}
                onChangeText={field.onChange}
                onSubmitEditing={submitForm}
            />
            {fieldState.error && (
                <HelperText type="error" role="alert" accessibilityLiveRegion="polite">
                    {fieldState.error.message}
                </HelperText>
            )}
        </BottomSheet>
    );
}
