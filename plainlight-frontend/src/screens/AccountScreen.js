import BottomBar from '../components/BottomBar';
import HeaderBand from '../components/HeaderBand';
import ScreenContainer from '../components/ScreenContainer';

export default function AccountScreen() {
    return (
        <ScreenContainer>
            <HeaderBand title="Account" />
            <BottomBar />
        </ScreenContainer>
    );
}
