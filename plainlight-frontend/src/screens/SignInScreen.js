import { useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import SignInForm from '../components/account/SignInForm';
import IconAction from '../components/IconAction';
import SectionCard from '../components/SectionCard';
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
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[sharedStyles.column, styles.content]}
                >
                    <SectionCard style={styles.card}>
                        <SignInForm />
                    </SectionCard>
                </ScrollView>
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    background: { overflow: 'hidden', backgroundColor: palette.mint },
    diagonal: {
        position: 'absolute',
        left: '-50%',
        bottom: '77%',
        width: '200%',
        height: '100%',
        backgroundColor: palette.berry,
        transformOrigin: 'bottom',
        transform: [{ rotate: '20deg' }],
    },
    back: { marginLeft: 6, marginTop: 8 },
    content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 20, paddingTop: 8, paddingBottom: 52 },
    card: { gap: 14, padding: 22, boxShadow: '0 4px 14px rgba(0, 0, 0, 0.18)' },
});
