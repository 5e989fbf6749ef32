import Constants from 'expo-constants';
import { createAiService } from './aiService';

/** Returns the aiService for the build's BACKEND_URL, or null if there is none. A release build requires HTTPS. */
export function createConfiguredAiService() {
    const backendUrl = Constants.expoConfig?.extra?.backendUrl;
    const urlPattern = __DEV__ ? /^https?:\/\// : /^https:\/\//;
    return urlPattern.test(backendUrl) ? createAiService(backendUrl) : null;
}
