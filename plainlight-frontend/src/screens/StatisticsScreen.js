import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import BottomBar from '../components/BottomBar';
import HeaderBand from '../components/HeaderBand';
import LibraryPlaceholder from '../components/library/LibraryPlaceholder';
import MutedText from '../components/MutedText';
import ScreenContainer from '../components/ScreenContainer';
import SectionCard from '../components/SectionCard';
import MonthChart from '../components/statistics/MonthChart';
import RankingChart from '../components/statistics/RankingChart';
import { useLibraryValue } from '../hooks/useLibraryValue';
import { useToday } from '../hooks/useToday';
import { computeStatistics } from '../photos/library/computeStatistics';
import { sharedStyles } from '../styles/theme';

const countShots = (library) => library.countShots();

export default function StatisticsScreen() {
    const today = useToday();
    const { value: shotGroups, error, retry } = useLibraryValue(countShots);
    const { shotCount, months, focalLengths, hasEquivalentFocalLengths, aspects, formats } = useMemo(
        () => computeStatistics(shotGroups ?? [], parseISO(today)),
        [shotGroups, today],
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
                    status={{ isLoading: !shotGroups, error, retry }}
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
