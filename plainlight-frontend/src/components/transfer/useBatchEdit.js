import { useNavigation } from '@react-navigation/native';
import { getCurrentEdit, moveCursor, pushStep } from '../../edits/editStack';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utilities/formatCount';
import { getUserMessage } from '../../utilities/UserError';

/** Returns `editPhotos(photoIds, getChanges(edit, photo), {kind, note})`, which adds one step to each photo. */
export function useBatchEdit() {
    const { library } = useServices();
    const navigation = useNavigation();
    const showNotice = useNotice();

    function showFailure(error) {
        showNotice(getUserMessage(error, "Couldn't edit every photo. Please try again."));
    }

    function undoSteps(photoIds, stepIds) {
        return library.updateEditStacks(photoIds, (stack) =>
            stepIds.has(stack.steps[stack.cursor - 1]?.id) ? moveCursor(stack, stack.cursor - 1) : stack,
        );
    }

    return async function editPhotos(photoIds, getChanges, step) {
        const addedStepIds = new Set();
        const editedIds = new Set();
        try {
            await library.updateEditStacks(photoIds, (stack, photo) => {
                const nextStack = pushStep(stack, getChanges(getCurrentEdit(stack), photo), step);
                if (nextStack !== stack) {
                    addedStepIds.add(nextStack.steps[nextStack.cursor - 1].id);
                    editedIds.add(photo.id);
                }
                return nextStack;
            });
            if (editedIds.size === 0) {
                showNotice(
                    photoIds.length === 1
                        ? 'This photo already has these edits'
                        : 'These photos already have these edits',
                );
                return;
            }
            const undoAction = { label: 'Undo', onPress: () => undoSteps(photoIds, addedStepIds).catch(showFailure) };
            // If the user has moved on, Undo could change a stack that is open in the Editor.
            showNotice(
                `Edited ${formatCount(editedIds.size, 'photo')}`,
                navigation.isFocused() ? undoAction : undefined,
            );
        } catch (error) {
            showFailure(error);
        }
    };
}
