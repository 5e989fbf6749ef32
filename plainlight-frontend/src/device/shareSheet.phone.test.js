import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILES = ['a.jpg', 'b.jpg'].map((name) => ({ uri: `file:///cache/${name}`, name, mimeType: 'image/jpeg' }));

test('one file is shared with its MIME type', async () => {
    await shareSheet.shareFiles(FILES.slice(0, 1));
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.jpg', { mimeType: 'image/jpeg' });
});

test('several files open one share sheet, whose dismissal is not an error', async () => {
    await shareSheet.shareFiles(FILES);
    expect(Share.open.mock.calls).toEqual([[{ urls: FILES.map((file) => file.uri), failOnCancel: false }]]);
});
