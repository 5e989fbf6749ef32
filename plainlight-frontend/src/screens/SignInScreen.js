import BottomBar from '../components/BottomBar';
import HeaderBand from '../components/HeaderBand';
import ScreenContainer from '../components/ScreenContainer';

export default function SignInScreen() {
    return (
        <ScreenContainer>
            <HeaderBand title="SignIn" />
            <BottomBar />
        </ScreenContainer>
    );
}
