import { registerRootComponent } from 'expo';
import App from 'plainlight-frontend/App';
import { BackHandler } from 'react-native';
import { createBrowserServices } from './browserServices';
import { releaseSkiaPictures } from './releaseSkiaPictures';
import { shareViewContext } from './shareViewContext';

export function registerBrowserApp() {
    shareViewContext();
    releaseSkiaPictures();
    // The action sheet library subscribes to the back button, for which react-native-web logs an error.
    BackHandler.addEventListener = () => ({ remove() {} });
    const services = createBrowserServices();
    // Browser tests and benchmarks inspect and reconfigure the stand-ins through this global.
    globalThis.devServices = services;
    registerRootComponent(() => <App services={services} />);
}
