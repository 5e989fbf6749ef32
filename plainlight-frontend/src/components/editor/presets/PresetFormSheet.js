import omit from 'lodash/omit';
import { useController, useForm } from 'react-hook-form';
import { HelperText } from 'react-native-paper';
import { EDIT_GROUPS } from '../../../edits/editSchema';
import { MAX_PRESET_NAME_LENGTH } from '../../../edits/presets/presetName';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getUserMessage } from '../../../utilities/UserError';
import ActionButton from '../../ActionButton';
import BottomSheet from '../../BottomSheet';
import InputRow from '../../InputRow';
import GroupChecklist from '../../transfer/GroupChecklist';

const PRESET_GROUPS = omit(EDIT_GROUPS, 'crop');
const NAME_RULES = { validate: (name) => name.trim() !== '' || 'Give the preset a name.' };
const GROUP_RULES = { validate: (groups) => groups?.length !== 0 || 'Choose at least one group.' };

/** Asks for a preset's name, and for its param groups if `defaultValues` has `groups`. */
export default function PresetFormSheet({ title, defaultValues, onSubmit, onDismiss }) {
    const { control, handleSubmit, setError, formState } = useForm({ defaultValues });
    const { field: nameField } = useController({ control, name: 'name', rules: NAME_RULES });
    const { field: groupsField } = useController({ control, name: 'groups', rules: GROUP_RULES });
    const [firstError] = Object.values(formState.errors);
    useAnnouncement(firstError?.message);
    const groupLabels = defaultValues.groups?.includes('lut') ? { ...PRESET_GROUPS, lut: 'LUT' } : PRESET_GROUPS;

    const submitForm = handleSubmit(async (values) => {
        try {
            await onSubmit(values);
            onDismiss();
        } catch (error) {
            setError('root', { message: getUserMessage(error, "Couldn't save the preset. Please try again.") });
        }
    });

    return (
        <BottomSheet
            title={title}
            closesOnGesture={!formState.isDirty}
            onDismiss={onDismiss}
            footer={<ActionButton label="Save preset" disabled={formState.isSubmitting} onPress={submitForm} />}
        >
            <InputRow
                label="Preset name"
                autoFocus
                maxLength={MAX_PRESET_NAME_LENGTH}
                returnKeyType="done"
                // A Portal passes props on one commit late, so with `value` a phone would revert each keystroke first.
                defaultValue={defaultValues.name}
                onChangeText={nameField.onChange}
                onSubmitEditing={submitForm}
            />
            {firstError && (
                <HelperText type="error" role="alert" accessibilityLiveRegion="polite">
                    {firstError.message}
                </HelperText>
            )}
            {groupsField.value && (
                <GroupChecklist labels={groupLabels} value={groupsField.value} onChange={groupsField.onChange} />
            )}
        </BottomSheet>
    );
}
