import { registerRootComponent } from 'expo';
import App from 'plainlight-frontend/App';
import { createBrowserServices } from './browserServices';

export function registerBrowserApp() {
    const services = createBrowserServices();
    // Browser tests and benchmarks inspect and reconfigure the stand-ins through this global.
    globalThis.devServices = services;
    registerRootComponent(() => <App services={services} />);
}
