import { ScrollView, StyleSheet } from 'react-native';
import AccountCard from '../components/account/AccountCard';
import PrivacyCard from '../components/account/PrivacyCard';
import BackupCard from '../components/backup/BackupCard';
import BackupSheets from '../components/backup/BackupSheets';
import BottomBar from '../components/BottomBar';
import HeaderBand from '../components/HeaderBand';
import ScreenContainer from '../components/ScreenContainer';
import SettingsCards from '../components/settings/SettingsCards';
import { sharedStyles } from '../styles/theme';

export default function AccountScreen() {
    return (
        <ScreenContainer>
            <HeaderBand title="Account" />
            <ScrollView contentContainerStyle={[sharedStyles.column, styles.content]}>
                <AccountCard />
                <BackupCard />
                <SettingsCards />
                <PrivacyCard />
            </ScrollView>
            <BottomBar />
            <BackupSheets />
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    content: { gap: 12, padding: 12 },
});
