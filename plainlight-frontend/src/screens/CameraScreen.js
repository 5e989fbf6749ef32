import IconAction from '../components/IconAction';
import ScreenContainer from '../components/ScreenContainer';

export default function CameraScreen({ navigation }) {
    return (
        <ScreenContainer dark>
            <IconAction icon="image-multiple" label="Open Library" onPress={() => navigation.navigate('Library')} />
        </ScreenContainer>
    );
}
