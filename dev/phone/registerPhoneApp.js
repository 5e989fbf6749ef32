import { registerRootComponent } from 'expo';
import App from 'plainlight-frontend/App';
import { createPhoneServices } from 'plainlight-frontend/src/device/phoneServices';
import { createCannedAiService } from '../standIns/cannedAiService';

export function registerPhoneApp() {
    const phoneServices = createPhoneServices();
    const services = { ...phoneServices, aiService: phoneServices.aiService ?? createCannedAiService() };
    registerRootComponent(() => <App services={services} />);
}
