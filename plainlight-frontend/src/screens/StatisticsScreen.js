import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useSelector } from 'react-redux';
import BottomBar from '../components/BottomBar';
import HeaderBand from '../components/HeaderBand';
import LibraryPlaceholder from '../components/library/LibraryPlaceholder';
import MutedText from '../components/MutedText';
import ScreenContainer from '../components/ScreenContainer';
import SectionCard from '../components/SectionCard';
import MonthChart from '../components/statistics/MonthChart';
import RankingChart from '../components/statistics/RankingChart';
import { computeStatistics } from '../photos/library/computeStatistics';
import { selectAllPhotos } from '../store/librarySlice';
import { sharedStyles } from '../styles/theme';

export default function StatisticsScreen() {
    const photos = useSelector(selectAllPhotos);
    const { shotCount, months, focalLengths, hasEquivalentFocalLengths, aspects, formats } = useMemo(
        () => computeStatistics(photos),
        [photos],
    );
    return (
        <ScreenContainer>
            <HeaderBand title="Statistics" />
            {shotCount > 0 ? (
                <ScrollView contentContainerStyle={[sharedStyles.column, styles.cards]}>
                    <SectionCard>
                        <Text variant="displaySmall">
                            {shotCount.toLocaleString('en-US')}
                            <Text variant="bodyLarge">{shotCount === 1 ? ' shot' : ' shots'}</Text>
                        </Text>
                    </SectionCard>
                    <SectionCard title="By month">
                        <MonthChart months={months} />
                    </SectionCard>
                    <SectionCard title="Focal lengths">
                        <RankingChart bars={focalLengths} />
                        {hasEquivalentFocalLengths && <MutedText variant="bodySmall">35 mm equivalent</MutedText>}
                        {focalLengths.length === 0 && (
                            <MutedText>{"Your camera hasn't recorded a focal length."}</MutedText>
                        )}
                    </SectionCard>
                    <SectionCard title="Aspect ratios">
                        <RankingChart bars={aspects} />
                    </SectionCard>
                    <SectionCard title="Formats">
                        <RankingChart bars={formats} />
                    </SectionCard>
                </ScrollView>
            ) : (
                <LibraryPlaceholder
                    icon="chart-box-outline"
                    title="Take your first photo"
                    message="See when you shoot, and which focal lengths and ratios you use most."
                    offersCamera
                />
            )}
            <BottomBar />
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    cards: { padding: 12, gap: 12 },
});
