import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import SignInForm from '../components/account/SignInForm';
import IconAction from '../components/IconAction';
import { selectSession } from '../store/sessionSlice';
import { palette, sharedStyles } from '../styles/theme';

export default function SignInScreen({ navigation }) {
    const isSignedIn = useSelector(selectSession) !== null;

    useEffect(() => {
        if (isSignedIn) {
            navigation.goBack();
        }
    }, [isSignedIn, navigation]);

    return (
        <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
            <View style={[StyleSheet.absoluteFill, styles.background]}>
                <View style={styles.diagonal} />
            </View>
            <SafeAreaView style={sharedStyles.fill}>
                <IconAction icon="arrow-left" label="Back" style={styles.back} onPress={() => navigation.goBack()} />
                <SignInForm />
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    background: { overflow: 'hidden', backgroundColor: palette.mint },
    // The edge pivots on the screen's left side, below the back button, so that the white arrow is always on berry.
    diagonal: {
        position: 'absolute',
        left: '-150%',
        bottom: '100%',
        width: '300%',
        height: '100%',
        minHeight: 600,
        backgroundColor: palette.berry,
        transformOrigin: 'bottom',
        transform: [{ translateY: 128 }, { rotate: '20deg' }],
    },
    back: { marginLeft: 6, marginTop: 8 },
});
