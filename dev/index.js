import { Platform } from 'react-native';

// Required lazily, because the phone's native modules throw on import in a browser.
if (Platform.OS === 'web') {
    require('./browser/startBrowser').startBrowser();
} else {
    require('./phone/registerPhoneApp').registerPhoneApp();
}
