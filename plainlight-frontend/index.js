import { registerRootComponent } from 'expo';
import App from './App';
import { createPhoneServices } from './src/device/phoneServices';

const services = createPhoneServices();

registerRootComponent(() => <App services={services} />);
