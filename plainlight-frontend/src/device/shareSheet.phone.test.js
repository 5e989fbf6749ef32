import { shareSheet } from './shareSheet';

/** The system's share sheet: what the chosen app received from each one, unless the user dismisses it. */
const mockSystem = { deliveries: [], isDismissed: false };

jest.mock('expo-sharing', () => ({
    async shareAsync(url) {
        if (typeof url !== 'string') {
            throw new TypeError('url must be one string');
        }
        if (!mockSystem.isDismissed) {
            mockSystem.deliveries.push([url]);
        }
    },
}));

jest.mock('react-native-share', () => ({
    async open({ urls, failOnCancel = true }) {
        if (!mockSystem.isDismissed) {
            mockSystem.deliveries.push(urls);
        } else if (failOnCancel) {
            throw new Error('User did not share');
        }
    },
}));

beforeEach(() => {
    Object.assign(mockSystem, { deliveries: [], isDismissed: false });
});

describe.each([[['file:///cache/a.jpg']], [['file:///cache/a.jpg', 'file:///cache/b.jpg']]])('sharing %j', (uris) => {
    const files = uris.map((uri) => ({ uri, mimeType: 'image/jpeg' }));

    test('delivers every file through one sheet', async () => {
        await shareSheet.shareFiles(files);
        expect(mockSystem.deliveries).toEqual([uris]);
    });

    test('does not fail when the user dismisses the sheet', async () => {
        mockSystem.isDismissed = true;
        await expect(shareSheet.shareFiles(files)).resolves.toBeUndefined();
    });
});
