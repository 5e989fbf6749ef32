import { registerRootComponent } from 'expo';
import App from 'plainlight-frontend/App';
import { BackHandler } from 'react-native';
import { createBrowserServices } from './browserServices';
import { releaseSkiaContexts } from './releaseSkiaContexts';
import { releaseSkiaPictures } from './releaseSkiaPictures';

export function registerBrowserApp() {
    releaseSkiaContexts();
    releaseSkiaPictures();
    // The action sheet library subscribes to the back button, for which react-native-web logs an error.
    BackHandler.addEventListener = () => ({ remove() {} });
    const services = createBrowserServices();
    // Browser tests and benchmarks inspect and reconfigure the stand-ins through this global.
    globalThis.devServices = services;
    registerRootComponent(() => <App services={services} />);
}
