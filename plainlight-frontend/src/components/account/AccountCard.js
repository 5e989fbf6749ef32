import { useNavigation } from '@react-navigation/native';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useServices } from '../../hooks/useServices';
import ActionButton from '../ActionButton';
import MutedText from '../MutedText';
import SectionCard from '../SectionCard';
import AccountActions from './AccountActions';
import { AI_UNAVAILABLE, QUOTA_OFFER } from './accountText';
import SessionSummary from './SessionSummary';
import { useFreshSession } from './useFreshSession';

export default function AccountCard() {
    const navigation = useNavigation();
    const { aiService } = useServices();
    const session = useFreshSession();
    useDoubleTapGuard(session === null);

    if (!aiService) {
        return (
            <SectionCard title={AI_UNAVAILABLE.title}>
                <MutedText>{AI_UNAVAILABLE.message}</MutedText>
            </SectionCard>
        );
    }
    if (!session) {
        return (
            <SectionCard title="Sign in for AI suggestions">
                <MutedText>{QUOTA_OFFER} Everything else works without an account.</MutedText>
                <ActionButton label="Sign in" onPress={() => navigation.navigate('SignIn')} />
            </SectionCard>
        );
    }
    return (
        <SectionCard>
            <SessionSummary session={session} />
            <AccountActions />
        </SectionCard>
    );
}
