import { useDispatch } from 'react-redux';
import { giveConsent } from '../../../store/sessionSlice';
import { formatConsentTerms } from '../../account/accountText';
import PrivacyPolicyLink from '../../account/PrivacyPolicyLink';
import ActionButton from '../../ActionButton';
import AiMessage from './AiMessage';

/** Asks for the consent that the sign-in form asks for, on a session that is older than that form. */
export default function ConsentRequest({ title, onAgreed, onDecline }) {
    const dispatch = useDispatch();

    function acceptTerms() {
        dispatch(giveConsent());
        onAgreed();
    }

    return (
        <AiMessage icon="shield-check-outline" title={title} message={`By sending, you agree ${formatConsentTerms()}`}>
            <ActionButton label="Agree and send" onPress={acceptTerms} />
            <ActionButton variant="secondary" label="Not now" onPress={onDecline} />
            <PrivacyPolicyLink />
        </AiMessage>
    );
}
