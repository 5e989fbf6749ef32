import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import PictureCanvas from './PictureCanvas';

const mockUiJobs = [];

jest.mock('@shopify/react-native-skia', () => ({
    Canvas: 'Canvas',
    Group: 'Group',
    Picture: 'Picture',
    createPicture: () => ({}),
}));
jest.mock('react-native-reanimated', () => {
    const sharedValue = { set() {} };
    return { useSharedValue: () => sharedValue };
});
jest.mock('react-native-worklets', () => ({
    runOnUIAsync: () => new Promise((resolve) => mockUiJobs.push(resolve)),
}));

async function runUiJobs() {
    mockUiJobs.splice(0).forEach((finishJob) => finishJob());
    await new Promise(setImmediate);
}

function showTwoPictures() {
    const ref = createRef();
    const { unmount } = render(<PictureCanvas ref={ref} width={4} height={3} />);
    const pictures = [{ dispose: jest.fn() }, { dispose: jest.fn() }];
    pictures.forEach((picture) => ref.current.showPicture(picture));
    return { unmount, getDisposeCounts: () => pictures.map((picture) => picture.dispose.mock.calls.length) };
}

test('a replaced picture is disposed only after the UI thread has taken the next one', async () => {
    const { getDisposeCounts } = showTwoPictures();
    await new Promise(setImmediate);
    expect(getDisposeCounts()).toEqual([0, 0]);

    await runUiJobs();
    expect(getDisposeCounts()).toEqual([1, 0]);
});

test('unmounting disposes the last picture', async () => {
    const { unmount, getDisposeCounts } = showTwoPictures();
    unmount();
    await runUiJobs();
    expect(getDisposeCounts()).toEqual([1, 1]);
});
