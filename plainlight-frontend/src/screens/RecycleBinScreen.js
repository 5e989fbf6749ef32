import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ActionButton from '../components/ActionButton';
import IconAction from '../components/IconAction';
import ActionBar from '../components/library/ActionBar';
import PhotoGrid from '../components/library/grid/PhotoGrid';
import { usePhotoList } from '../components/library/grid/usePhotoList';
import LibraryPlaceholder from '../components/library/LibraryPlaceholder';
import PurgeSheet from '../components/library/PurgeSheet';
import SelectionHeader from '../components/library/SelectionHeader';
import { useLibraryActions } from '../components/library/useLibraryActions';
import { useSelection } from '../components/library/useSelection';
import MutedText from '../components/MutedText';
import ScreenContainer from '../components/ScreenContainer';
import { getDaysLeft } from '../photos/library/binRetention';
import { selectSettings } from '../store/settingsSlice';
import { BAR_FONT_SCALE_LIMIT, sharedStyles } from '../styles/theme';
import { formatCount } from '../utilities/formatCount';

const BIN_QUERY = { state: 'trashed' };

export default function RecycleBinScreen({ navigation }) {
    const list = usePhotoList(BIN_QUERY);
    const { binDays } = useSelector(selectSettings);
    const sections = useMemo(() => [{ offset: 0, limit: list.count }], [list.count]);
    const selection = useSelection(list);
    const { restorePhotos } = useLibraryActions();
    const [purgeRequest, setPurgeRequest] = useState(null);
    const { photoIds, endSelection } = selection;
    const retentionMessage = `Deleted photos stay here for ${formatCount(binDays, 'day')}.`;

    function restoreSelection() {
        endSelection();
        restorePhotos(photoIds);
    }

    function requestEmptyBin() {
        selection
            .listIds()
            .then((allIds) => setPurgeRequest({ title: 'Empty the bin?', photoIds: allIds }), list.retry);
    }

    function closePurgeSheet(wasConfirmed) {
        setPurgeRequest(null);
        if (wasConfirmed) {
            endSelection();
        }
    }

    const actions = [
        { icon: 'restore', label: 'Restore', onPress: restoreSelection },
        {
            icon: 'delete-forever-outline',
            label: 'Delete permanently',
            onPress: () => setPurgeRequest({ photoIds }),
        },
    ];

    return (
        <ScreenContainer>
            <SelectionHeader
                title="Recycle bin"
                left={<IconAction icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />}
                selection={selection}
                canSelect={list.count > 0}
            />
            {list.count > 0 ? (
                <>
                    <View style={[sharedStyles.row, styles.summary]}>
                        <MutedText maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={sharedStyles.fill}>
                            {retentionMessage}
                        </MutedText>
                        <ActionButton
                            variant="text"
                            label="Empty bin"
                            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                            onPress={requestEmptyBin}
                        />
                    </View>
                    <PhotoGrid
                        list={list}
                        sections={sections}
                        selection={selection}
                        getCaption={(photo) => `${formatCount(getDaysLeft(photo, binDays), 'day')} left`}
                    />
                    <ActionBar actions={actions} disabled={photoIds.length === 0} />
                </>
            ) : (
                <LibraryPlaceholder
                    status={list}
                    icon="delete-empty-outline"
                    title="The bin is empty"
                    message={retentionMessage}
                />
            )}
            {purgeRequest && <PurgeSheet {...purgeRequest} onClose={closePurgeSheet} />}
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    summary: { paddingLeft: 15, paddingVertical: 6 },
});
