import BottomBar from '../components/BottomBar';
import HeaderBand from '../components/HeaderBand';
import ScreenContainer from '../components/ScreenContainer';

export default function EditorScreen() {
    return (
        <ScreenContainer>
            <HeaderBand title="Editor" />
            <BottomBar />
        </ScreenContainer>
    );
}
