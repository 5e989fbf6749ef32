import { registerRootComponent } from 'expo';
import App from 'plainlight-frontend/App';
import { createPhoneServices } from 'plainlight-frontend/src/device/phoneServices';
import { Alert } from 'react-native';
import { createCannedAiService } from '../standIns/cannedAiService';

function showSignInCode(address, code) {
    Alert.alert(`Sign-in code for ${address}`, code);
}

export function registerPhoneApp() {
    const phoneServices = createPhoneServices();
    const aiService =
        phoneServices.aiService ??
        createCannedAiService({ storage: phoneServices.secrets, deliverCode: showSignInCode });
    const services = { ...phoneServices, aiService };
    registerRootComponent(() => <App services={services} />);
}
