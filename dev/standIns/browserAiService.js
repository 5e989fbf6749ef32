import { createAiService } from 'plainlight-frontend/src/api/aiService';
import { createCannedAiService } from './cannedAiService';
import { secrets } from './secrets';

const BANNER_ID = 'sign-in-code-banner';
const BANNER_DURATION_MS = 60_000;
const BANNER_STYLE =
    'position: fixed; top: 8px; left: 50%; translate: -50%; width: max-content; max-width: 80vw; padding: 10px 16px;' +
    'border-radius: 12px; background: #221e26; color: #fff; font: 14px sans-serif; pointer-events: none';

function hideCodeBanner() {
    document.getElementById(BANNER_ID)?.remove();
}

// Takes the place of the notification that a mail or SMS app shows.
function showCodeBanner(address, code) {
    hideCodeBanner();
    const banner = document.createElement('div');
    Object.assign(banner, { id: BANNER_ID, role: 'status', style: BANNER_STYLE });
    banner.textContent = `Sign-in code for ${address}: ${code}`;
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export function createBrowserAiService() {
    // Browser tests set the global. The dev server injects EXPO_PUBLIC_ variables into every bundle it serves,
    // whereas the web build of expo-constants keeps the config of the run that filled Metro's cache.
    const backendUrl = globalThis.devBackendUrl ?? process.env.EXPO_PUBLIC_BACKEND_URL;
    if (backendUrl) {
        return createAiService(backendUrl);
    }
    const aiService = createCannedAiService({
        storage: secrets,
        deliverCode: showCodeBanner,
        isOnline: () => navigator.onLine,
    });
    return {
        ...aiService,
        async signIn(address, code) {
            const session = await aiService.signIn(address, code);
            hideCodeBanner();
            return session;
        },
    };
}
