// The values that app.config.js takes from the build's environment.
import Constants from 'expo-constants';
import { createAiService } from './aiService';

/** Returns the aiService for the build's BACKEND_URL, or null if there is none. A release build requires HTTPS. */
export function createConfiguredAiService() {
    const backendUrl = Constants.expoConfig?.extra?.backendUrl;
    const urlPattern = __DEV__ ? /^https?:\/\// : /^https:\/\//;
    return urlPattern.test(backendUrl) ? createAiService(backendUrl) : null;
}

/** Returns the build's PRIVACY_POLICY_URL and AI_PROVIDER_NAME. Each is undefined if it was not set. */
export function getPrivacySettings() {
    const { privacyPolicyUrl, aiProviderName } = Constants.expoConfig?.extra ?? {};
    return { privacyPolicyUrl, aiProviderName };
}
