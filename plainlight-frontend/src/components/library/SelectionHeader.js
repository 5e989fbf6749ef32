import { useIsFocused } from '@react-navigation/native';
import { useBackButton } from '../../hooks/useBackButton';
import HeaderBand from '../HeaderBand';
import IconAction from '../IconAction';

/** The HeaderBand of a screen with a photo grid. `selection` comes from `useSelection`. */
export default function SelectionHeader({ selection, canSelect, right, ...headerProps }) {
    useBackButton(selection.endSelection, useIsFocused() && selection.isSelecting);

    if (!selection.isSelecting) {
        const buttons = (
            <>
                {right}
                {canSelect && (
                    <IconAction
                        icon="checkbox-multiple-outline"
                        label="Select photos"
                        onPress={selection.startSelection}
                    />
                )}
            </>
        );
        return <HeaderBand {...headerProps} right={buttons} />;
    }
    return (
        <HeaderBand
            title={`${selection.photoIds.length.toLocaleString('en-US')} selected`}
            left={<IconAction icon="close" label="Cancel selection" onPress={selection.endSelection} />}
            right={
                <IconAction
                    icon={selection.areAllSelected ? 'select-off' : 'select-all'}
                    label={selection.areAllSelected ? 'Deselect all' : 'Select all'}
                    onPress={selection.toggleAll}
                />
            }
        />
    );
}
