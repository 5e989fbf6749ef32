import HeaderBand from '../HeaderBand';
import IconAction from '../IconAction';

/** The header of a screen with a photo grid. `selection` comes from `useSelection`. */
export default function SelectionHeader({ title, left, selection, canSelect }) {
    if (!selection.isSelecting) {
        const selectButton = (
            <IconAction icon="checkbox-multiple-outline" label="Select photos" onPress={selection.startSelection} />
        );
        return <HeaderBand title={title} left={left} right={canSelect && selectButton} />;
    }
    return (
        <HeaderBand
            title={`${selection.selectedPhotos.length} selected`}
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
