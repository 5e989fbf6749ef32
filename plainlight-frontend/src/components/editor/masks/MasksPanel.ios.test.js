// phoneApp comes first, because it installs the native mocks that the other imports must receive.
import {
    chooseMenuItem,
    expectSliderText,
    loadEntry,
    LOAD_TIMEOUT_MS,
    mountApp,
    openEditor,
    openTab,
    pressControl,
    runAccessibilityAction,
    setSlider,
    takePhoto,
} from '../../../../test/phone/phoneApp';
import { fireEventAsync, screen, within } from '@testing-library/react-native';

async function openMasksOnNewPhoto() {
    await mountApp();
    await takePhoto();
    await openEditor();
    await openTab('Masks');
}

function listChips(groupLabel) {
    return within(screen.getByLabelText(groupLabel))
        .getAllByRole('radio')
        .map(({ props }) => props.accessibilityLabel);
}

async function submitText(label, text) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
    await fireEventAsync(screen.getByLabelText(label), 'submitEditing');
}

beforeAll(() => loadEntry(), LOAD_TIMEOUT_MS);

beforeEach(async () => {
    // Decoding and list layout finish on their own timers, so React's act() warnings are expected.
    jest.spyOn(console, 'error').mockImplementation();
    await openMasksOnNewPhoto();
    await pressControl('Linear');
});

test('a photo without a sky says so, and gets no mask', async () => {
    await pressControl('New mask');
    await pressControl('Sky');
    expect(await screen.findByText('No sky found')).toBeOnTheScreen();
    await pressControl('Cancel');
    expect(listChips('Masks')).toEqual(['Linear']);
});

test('a mask can be renamed, duplicated, hidden and deleted', async () => {
    await chooseMenuItem('Mask options', 'Rename');
    await submitText('Mask name', '  Top   half ');
    await screen.findByRole('radio', { name: 'Top half' });
    await chooseMenuItem('Mask options', 'Duplicate');
    await chooseMenuItem('Mask options', 'Hide');
    expect(listChips('Masks')).toEqual(['Top half', 'Top half 2 (hidden)']);
    await chooseMenuItem('Mask options', 'Delete');
    expect(listChips('Masks')).toEqual(['Top half']);
});

test('History has one step for each change, including those of a screen reader', async () => {
    await setSlider('Exposure', -1);
    await runAccessibilityAction(screen.getByLabelText('Start handle'), 'Move up');
    await pressControl('Shape', 'tab');
    await pressControl('Subtract');
    await pressControl('Area');
    await runAccessibilityAction(screen.getByText(/^Tap /), 'Select the center');
    await chooseMenuItem('Part options', 'Remove this part');
    await chooseMenuItem('More', 'History');
    expect(listChips('History').reverse()).toEqual([
        'Original',
        'New mask: Linear',
        'Linear: Exposure −1.00',
        'Linear: Move',
        'Linear: Subtract Area',
        'Linear: Select',
        'Linear: Remove Area',
    ]);
});

test('a mask that is saved in a preset reaches another photo after a restart', async () => {
    await setSlider('Exposure', -1);
    await openTab('Presets');
    await pressControl('Mine', 'radio');
    await pressControl('New preset from this edit');
    await submitText('Preset name', 'Dark top');
    await screen.findByRole('radio', { name: 'Dark top' });
    await screen.unmountAsync();

    await openMasksOnNewPhoto();
    await openTab('Presets');
    await pressControl('Mine', 'radio');
    await pressControl('Dark top', 'radio');
    await openTab('Masks');
    await expectSliderText('Exposure', '−1.00');
});
