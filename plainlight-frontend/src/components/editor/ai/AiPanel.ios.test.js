// The AI tab, Sign in and Account in the whole app, on the canned aiService. They share a file, as loading it is slow.
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createCannedAiService } from '../../../../../dev/standIns/cannedAiService';
import { TEST_LOGINS } from '../../../../../dev/standIns/testLogins';
import {
    expectSliderText,
    loadEntry,
    LOAD_TIMEOUT_MS,
    mountApp,
    openEditor,
    pressControl,
    setSlider,
    takePhoto,
} from '../../../../test/phone/phoneApp';
import { hardware } from '../../../../test/fakeCameraHardware';
import { createMemorySecrets } from '../../../../test/storage/createMemorySecrets';
import { createAiError } from '../../../api/aiErrors';

const PROMPT_LABEL = 'The look you want';
const secretItems = new Map();
const secrets = createMemorySecrets(secretItems);
const deliverCode = jest.fn();
const aiService = createCannedAiService({ storage: secrets, deliverCode, latencyMs: 100 });

async function storeSession(address, fields = { hasConsented: true }) {
    await aiService.requestCode(address);
    const session = await aiService.signIn(address, deliverCode.mock.lastCall[1]);
    secretItems.set('session', JSON.stringify({ ...session, address, ...fields }));
}

async function typeText(label, text) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

async function submitAddress(address) {
    await typeText('Email or phone number', address);
    await pressControl('Send code');
}

async function submitCode(code) {
    await typeText('Code', code);
    await fireEventAsync(screen.getByLabelText('Code'), 'submitEditing');
}

async function completeSignIn(address = TEST_LOGINS.free) {
    await submitAddress(address);
    await screen.findByLabelText('Code');
    await submitCode(deliverCode.mock.lastCall[1]);
    await waitFor(() => expect(screen.queryByLabelText('Code')).not.toBeOnTheScreen());
}

async function startPrompt(prompt) {
    await typeText(PROMPT_LABEL, prompt);
    await pressControl('Send');
}

async function sendPrompt(prompt) {
    await startPrompt(prompt);
    await waitFor(() => expect(screen.queryByText('Looking at your photo…')).not.toBeOnTheScreen());
}

function openTab(name) {
    return pressControl(new RegExp(`^${name}`), 'tab');
}

async function visitOtherTab() {
    await openTab('Light');
    await openTab('AI');
}

async function launchAiTab() {
    await mountApp();
    await takePhoto();
    await openEditor();
    await openTab('AI');
}

async function launchAccount() {
    await mountApp();
    await pressControl('Open Library');
    await openTab('Account');
}

function findRow(label) {
    return screen.findByRole('checkbox', { name: new RegExp(`^${label}`) });
}

async function pickReference() {
    const uri = `file://${hardware.writePhoto(`reference-${Date.now()}.jpg`)}`;
    require('expo-image-picker').launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
    await pressControl('Imitate a photo', 'radio');
    await pressControl('Choose a reference');
}

beforeAll(() => loadEntry({ aiService, secrets }), LOAD_TIMEOUT_MS);
beforeEach(() => {
    secretItems.clear();
    deliverCode.mockClear();
});

describe('the AI tab, signed out,', () => {
    beforeEach(launchAiTab);

    test('answers a prompt after the sign-in', async () => {
        await sendPrompt('cool, quiet winter morning');
        await completeSignIn();
        expect(await findRow('Temperature')).toHaveTextContent(/0 → −24/);
    });

    test('keeps a typed prompt during a visit to another tab', async () => {
        await typeText(PROMPT_LABEL, 'soft morning');
        await visitOtherTab();
        expect(screen.getByLabelText(PROMPT_LABEL)).toHaveDisplayValue('soft morning');
    });
});

describe('the AI tab, with a session from release 1.0,', () => {
    beforeEach(async () => {
        await storeSession(TEST_LOGINS.free, {});
        await launchAiTab();
    });

    test('uploads nothing without consent', async () => {
        const requestPlan = jest.spyOn(aiService, 'requestPlan');
        await sendPrompt('warm');
        await screen.findByText(/^By sending, you agree .* Example Vision Ltd\.$/);
        await pressControl('Not now');
        expect(requestPlan).not.toHaveBeenCalled();
        requestPlan.mockRestore();
    });

    test('sends the request once the user agrees', async () => {
        await sendPrompt('warm');
        await pressControl('Agree and send');
        expect(await findRow('Temperature')).toHaveTextContent(/0 → \+30/);
    });
});

describe('the AI tab, signed in,', () => {
    beforeEach(async () => {
        await storeSession(TEST_LOGINS.free);
        await launchAiTab();
    });

    test('saves a plan that is being previewed', async () => {
        await sendPrompt('warm');
        await findRow('Temperature');
        await pressControl('Save');
        await pressControl('Edit');
        await openTab('Color');
        await expectSliderText('Temperature', '+30');
    });

    test('leaves out an unticked row, also after a visit to another tab', async () => {
        await sendPrompt('warm');
        await pressControl(/^Vibrance/, 'checkbox');
        await visitOtherTab();
        await pressControl('Apply');
        await openTab('Color');
        await expectSliderText('Temperature', '+30');
        await expectSliderText('Vibrance', '0');
    });

    test('applies a plan at the chosen strength', async () => {
        await sendPrompt('warm');
        await setSlider('Strength', 50);
        await pressControl('Apply');
        await openTab('Color');
        await expectSliderText('Temperature', '+15');
    });

    test('builds a follow-up on the applied plan', async () => {
        await sendPrompt('warm');
        await pressControl('Apply');
        await sendPrompt('a little less');
        expect(await findRow('Temperature')).toHaveTextContent(/\+30 → \+20/);
    });

    test('changes an applied mask in a follow-up', async () => {
        await sendPrompt('warm her face');
        await pressControl('Apply');
        await sendPrompt('warm her face');
        expect(await findRow('Subject mask')).toHaveTextContent(/Temperature \+20 → \+40/);
    });

    test('does not add an unticked mask', async () => {
        await sendPrompt('warm her face and darken the foreground');
        await pressControl(/^Subject mask/, 'checkbox');
        await pressControl('Apply');
        await sendPrompt('a little less');
        expect(await screen.findByRole('checkbox')).toHaveTextContent(/Foreground mask/);
    });

    test('reopens a discarded plan without using quota', async () => {
        await sendPrompt('warm');
        await pressControl('Discard');
        await pressControl('Reopen “warm”');
        await findRow('Temperature');
        expect(screen.getByText('9 left today')).toBeOnTheScreen();
    });

    test("does not list an account's suggestions while signed out or for the next account", async () => {
        await sendPrompt('warm');
        await pressControl('Discard');
        await sendPrompt('#signed-out');
        await screen.findByText('Sign in for AI suggestions');
        await typeText(PROMPT_LABEL, 'cool');
        expect(screen.queryByText('“warm”')).not.toBeOnTheScreen();

        await pressControl('Send');
        await completeSignIn(TEST_LOGINS.member);
        await pressControl('Discard');
        await screen.findByRole('button', { name: 'Reopen “cool”' });
        expect(screen.queryByText('“warm”')).not.toBeOnTheScreen();
    });

    test('clears the recent suggestions', async () => {
        await sendPrompt('warm');
        await pressControl('Discard');
        await pressControl('Clear suggestions');
        await pressControl('Clear for this photo');
        await sendPrompt('cool');
        await pressControl('Discard');
        expect(await screen.findAllByRole('button', { name: /^Reopen/ })).toHaveLength(1);
    });

    test('keeps a request pending while another tab is open', async () => {
        await startPrompt('#slow');
        await visitOtherTab();
        expect(screen.getByText('Looking at your photo…')).toBeOnTheScreen();
    });

    test('aborts a request when the Editor closes, so that no late plan reaches another photo', async () => {
        const requestPlan = jest.spyOn(aiService, 'requestPlan');
        await startPrompt('#slow');
        await waitFor(() => expect(requestPlan).toHaveBeenCalled());
        await pressControl('Close editor');
        await expect(requestPlan.mock.results[0].value).rejects.toMatchObject({ name: 'AbortError' });
    });

    test('says that leaving the photo canceled its request', async () => {
        await startPrompt('#slow');
        await pressControl('Close editor');
        expect(await screen.findByText('Leaving the photo canceled its AI request')).toBeOnTheScreen();
    });

    test('asks to sign in for a revoked token, and then resends the request', async () => {
        await aiService.signOut(JSON.parse(secretItems.get('session')).token);
        await sendPrompt('warm');
        await pressControl('Sign in');
        await completeSignIn();
        expect(await screen.findByRole('heading', { name: '“warm”' })).toBeOnTheScreen();
    });

    test('counts a lost answer and its retry once, and claims no more', async () => {
        await sendPrompt('warm #lost');
        await screen.findByText("If you try again, it won't count twice.");
        await screen.findByText('9 left today');
        await pressControl('Try again');
        await findRow('Temperature');
        expect(screen.getByText('9 left today')).toBeOnTheScreen();
    });

    test('shows the remaining count and the member benefit after a refusal', async () => {
        await sendPrompt('#quota');
        expect(await screen.findByText(/^0 left today\. Resets .* Members get 200 requests a day/)).toBeOnTheScreen();
    });

    test('shows a used-up quota before any refusal, and only until the reset', async () => {
        const resetAt = new Date(Date.now() + 60_000).toISOString();
        jest.spyOn(aiService, 'getSession').mockResolvedValueOnce({ quotaUsed: 10, resetAt });
        await openTab('Light');
        jest.useFakeTimers();
        try {
            await openTab('AI');
            expect(screen.getByText("You've reached today's limit")).toBeOnTheScreen();
            await act(async () => jest.advanceTimersByTime(61_000));
            expect(screen.queryByText("You've reached today's limit")).not.toBeOnTheScreen();
        } finally {
            jest.useRealTimers();
        }
    });

    test('shows the reference beside the photo until its imitation is discarded', async () => {
        await pickReference();
        await screen.findByRole('button', { name: 'Discard' });
        expect(screen.getByText('Reference')).toBeOnTheScreen();
        await pressControl('Discard');
        expect(screen.queryByText('Reference')).not.toBeOnTheScreen();
    });
});

describe('Account', () => {
    beforeEach(launchAccount);

    test("keeps a member's session and quota across a relaunch", async () => {
        await pressControl('Sign in');
        await completeSignIn(TEST_LOGINS.member);
        await screen.unmountAsync();
        await loadEntry({ aiService, secrets });
        await launchAccount();
        expect(await screen.findByRole('heading', { name: 'Member' })).toBeOnTheScreen();
        expect(screen.getByText('0 of 200 AI requests used')).toBeOnTheScreen();
    });

    test.each([[['Sign out']], [['Delete account', 'Delete for good']]])(
        'offers to sign in after %j',
        async (names) => {
            await pressControl('Sign in');
            await completeSignIn();
            for (const name of names) {
                await pressControl(name);
            }
            expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
        },
    );
});

describe('Sign in', () => {
    beforeEach(async () => {
        await launchAccount();
        await pressControl('Sign in');
    });

    test("asks for consent that names the build's AI provider", () => {
        expect(screen.getByText(/^By signing in, you agree .* Example Vision Ltd\.$/)).toBeOnTheScreen();
    });

    test("links to the build's privacy policy", async () => {
        jest.spyOn(Linking, 'openURL').mockResolvedValue();
        await pressControl('Privacy policy', 'link');
        expect(Linking.openURL).toHaveBeenCalledWith('https://plainlight.invalid/privacy');
    });

    test('shows the error of an invalid address beside the field', async () => {
        await submitAddress('ana');
        expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter an email address/);
    });

    test('sends one code for quick taps on Resend code', async () => {
        await submitAddress(TEST_LOGINS.free);
        const resendButton = await screen.findByRole('button', { name: 'Resend code' });
        await act(async () => [1, 2].forEach(() => fireEvent.press(resendButton)));
        await fireEventAsync.press(screen.getByRole('button', { name: 'Resend code' }));
        expect(deliverCode).toHaveBeenCalledTimes(2);
    });

    test("drops the old code's error when a new code is sent", async () => {
        await submitAddress(TEST_LOGINS.free);
        await submitCode('0'.repeat(12));
        await screen.findByRole('alert');
        await pressControl('Resend code');
        await screen.findByText(/^New code sent/);
        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });

    test('takes the last code after too many were requested', async () => {
        await aiService.requestCode(TEST_LOGINS.free);
        jest.spyOn(aiService, 'requestCode').mockRejectedValueOnce(createAiError('too-many-attempts'));
        await completeSignIn();
        expect(await screen.findByRole('heading', { name: 'Free account' })).toBeOnTheScreen();
    });
});

test('a build without an aiService says that AI is unavailable', async () => {
    await loadEntry({ aiService: null });
    await launchAiTab();
    expect(screen.getByText('AI is unavailable')).toBeOnTheScreen();
});
