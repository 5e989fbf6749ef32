import BottomBar from '../components/BottomBar';
import HeaderBand from '../components/HeaderBand';
import ScreenContainer from '../components/ScreenContainer';

export default function StatisticsScreen() {
    return (
        <ScreenContainer>
            <HeaderBand title="Statistics" />
            <BottomBar />
        </ScreenContainer>
    );
}
