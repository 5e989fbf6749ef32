// phoneApp comes first, because it installs the native mocks that the other imports must receive.
import {
    chooseMenuItem,
    expectSliderText,
    findSlider,
    layOutViews,
    loadEntry,
    LOAD_TIMEOUT_MS,
    mountApp,
    openEditor,
    openTab,
    pressControl,
    runAccessibilityAction,
    setSlider,
    takePhoto,
} from '../../test/phone/phoneApp';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const LIGHTROOM_XMP = `\uFEFF<x:xmpmeta xmlns:x="adobe:ns:meta/">\r
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">\r
<rdf:Description xmlns:crs="http://ns.adobe.com/camera-raw-settings/1.0/" crs:Contrast2012="+24" crs:AutoLateralCA="1"/>\r
</rdf:RDF></x:xmpmeta>`;

async function expectContrast(text) {
    await openTab('Light');
    await expectSliderText('Contrast', text);
}

beforeAll(loadEntry, LOAD_TIMEOUT_MS);

beforeEach(async () => {
    // Decoding and list layout finish on their own timers, so React's act() warnings are expected.
    jest.spyOn(console, 'error').mockImplementation();
    await mountApp();
    await takePhoto();
    await openEditor();
    await openTab('Light');
    await setSlider('Contrast', 30);
});

test('only the tab that holds a change is marked', () => {
    expect(screen.getByRole('tab', { name: /changed$/ })).toHaveAccessibleName('Light, changed');
});

test('the histogram can be hidden and shown again', async () => {
    await chooseMenuItem('More', 'Hide histogram');
    expect(screen.queryByRole('img', { name: 'Histogram' })).toBeNull();
    await chooseMenuItem('More', 'Show histogram');
    expect(screen.getByRole('img', { name: 'Histogram' })).toBeOnTheScreen();
});

describe('closing', () => {
    test.each([
        ['Save changes', '+30'],
        ['Discard changes', '0'],
    ])('with unsaved changes offers "%s"', async (answer, expectedContrast) => {
        await pressControl('Close editor');
        await pressControl(answer);
        await pressControl('Edit');
        await expectContrast(expectedContrast);
    });

    test('by Save keeps a value that is typed but not yet submitted', async () => {
        await runAccessibilityAction(await findSlider('Contrast'), 'Type a value');
        await fireEventAsync.changeText(screen.getByPlaceholderText('+30'), '-12');
        await pressControl('Save');
        await pressControl('Edit');
        await expectContrast('−12');
    });

    test('asks nothing once every change is undone', async () => {
        await pressControl('Undo');
        await pressControl('Close editor');
        expect(await screen.findByRole('button', { name: 'EXIF' })).toBeOnTheScreen();
    });
});

describe('a screen reader', () => {
    test('moves a curve point', async () => {
        await openTab('Curves');
        await runAccessibilityAction(await findSlider('Point 1, input 0'), 'increment');
        await expectSliderText('Point 1, input 0', '3');
    });

    test('moves an edge of a free crop', async () => {
        await openTab('Crop');
        await pressControl('Free', 'radio');
        await runAccessibilityAction(await findSlider('Crop left edge'), 'increment');
        await expectSliderText('Crop left edge', '1%');
    });
});

test('Straighten takes a typed angle', async () => {
    await openTab('Crop');
    await setSlider('Straighten', -2.5);
    await expectSliderText('Straighten', '−2.5°');
});

test('perspective follows the photo through a quarter turn', async () => {
    await openTab('Crop');
    await pressControl('Perspective', 'radio');
    await setSlider('Vertical', -30);
    await pressControl('Crop and rotate', 'radio');
    await pressControl('Rotate');
    await pressControl('Perspective', 'radio');
    await expectSliderText('Horizontal', '+30');
});

describe("the user's presets", () => {
    async function submitName(name) {
        await fireEventAsync.changeText(await screen.findByLabelText('Preset name'), name);
        await pressControl('Save preset');
        await screen.findByRole('radio', { name });
    }

    async function createAndApplyPreset(name) {
        await pressControl('New preset from this edit');
        await submitName(name);
        await pressControl('Undo');
        await pressControl(name, 'radio');
    }

    async function importPresetFile(name, text) {
        const file = new File(Paths.cache, 'picked-preset');
        file.write(text);
        getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name }] });
        await pressControl(/^Import/);
    }

    beforeEach(async () => {
        await openTab('Presets');
        await pressControl('Mine', 'radio');
    });

    test('renaming replaces the name', async () => {
        await createAndApplyPreset('First');
        await chooseMenuItem('Options for First', 'Rename');
        await submitName('Second');
        expect(screen.queryByRole('radio', { name: 'First' })).toBeNull();
    });

    test('deleting leaves the params on the photo', async () => {
        await createAndApplyPreset('Deleted');
        await chooseMenuItem('Options for Deleted', 'Delete');
        await waitFor(() => expect(screen.queryByRole('radio', { name: 'Deleted' })).toBeNull());
        await expectContrast('+30');
    });

    test('sharing exports an .xmp file', async () => {
        await createAndApplyPreset('Shared');
        await chooseMenuItem('Options for Shared', 'Share as .xmp');
        await waitFor(() => expect(shareAsync).toHaveBeenCalled());
        const file = new File(shareAsync.mock.lastCall[0]);
        expect(file.name).toBe('Shared.xmp');
        expect(await file.text()).toContain('crs:Contrast2012="24"');
    });

    test('a Lightroom preset imports, naming the settings that have no match', async () => {
        await importPresetFile('Зима.xmp', LIGHTROOM_XMP);
        expect(await screen.findByText('No match here for: Lens corrections.', { exact: false })).toBeOnTheScreen();
        await pressControl('Done');
        await pressControl('Зима', 'radio');
        await expectContrast('+30');
    });

    test('a file over 5 MB is refused with the limit', async () => {
        await importPresetFile('large.xmp', LIGHTROOM_XMP.padEnd(5_300_000));
        expect(await screen.findByText('This file is over the 5 MB limit for a preset.')).toBeOnTheScreen();
    });
});

describe('copied edits', () => {
    beforeEach(() => chooseMenuItem('More', 'Copy edits'));

    test('leave out the crop by default', () => {
        expect(screen.getByRole('checkbox', { name: 'Crop' })).not.toBeChecked();
    });

    test('paste onto another photo', async () => {
        await pressControl('Copy');
        await screen.unmountAsync();
        await mountApp();
        await takePhoto();
        await openEditor();
        await expectContrast('0');
        await chooseMenuItem('More', 'Paste edits');
        await expectContrast('+30');
    });
});

describe('a selection of this photo and a new one', () => {
    async function selectPhotosAndChoose(itemName) {
        await pressControl('Save');
        await screen.findByRole('button', { name: 'EXIF' });
        await screen.unmountAsync();
        await mountApp();
        await takePhoto();
        await pressControl('Open Library');
        await pressControl('Select photos');
        await layOutViews();
        for (const tile of (await screen.findAllByLabelText(/^Photo from/)).slice(0, 2)) {
            await fireEventAsync.press(tile);
        }
        await chooseMenuItem('More', itemName);
    }

    async function applyPresetToSelection() {
        await selectPhotosAndChoose('Apply a preset');
        await pressControl('Punch', 'radio');
        await pressControl('Apply to 2 photos');
        await screen.findByText('Edited 2 photos');
    }

    async function openNewPhoto() {
        await screen.unmountAsync();
        await mountApp();
        await openEditor();
    }

    test('takes pasted edits as one undo step', async () => {
        await setSlider('Shadows', 20);
        await chooseMenuItem('More', 'Copy edits');
        await pressControl('Copy');
        await selectPhotosAndChoose('Paste edits');
        await screen.findByText(/^Edited \d photo/);
        await openNewPhoto();
        await expectContrast('+30');
        await pressControl('Undo');
        await expectSliderText('Contrast', '0');
        await expectSliderText('Shadows', '0');
    });

    test('counts only the photo that a paste changes', async () => {
        await chooseMenuItem('More', 'Copy edits');
        await pressControl('Copy');
        await selectPhotosAndChoose('Paste edits');
        expect(await screen.findByText('Edited 1 photo')).toBeOnTheScreen();
    });

    test('takes a preset', async () => {
        await applyPresetToSelection();
        await openNewPhoto();
        expect(screen.getByRole('radio', { name: 'Punch' })).toBeChecked();
    });

    test("is reverted by the notice's Undo", async () => {
        await applyPresetToSelection();
        await pressControl('Undo');
        await openNewPhoto();
        expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
    });
});

describe('the next photo', () => {
    async function goToNextPhoto() {
        await runAccessibilityAction(screen.getByRole('img', { name: 'Preview' }), 'Next photo');
        await screen.findByText('Saved');
        await layOutViews();
    }

    // The open photo gets Contrast +40, and the next one is unedited.
    beforeEach(async () => {
        await pressControl('Undo');
        await screen.unmountAsync();
        await mountApp();
        await takePhoto();
        await openEditor();
        await openTab('Light');
        await setSlider('Contrast', 40);
    });

    test('opens on the same tab', async () => {
        await goToNextPhoto();
        await expectSliderText('Contrast', '0');
    });

    test("takes the last photo's look from Previous edit", async () => {
        await goToNextPhoto();
        await chooseMenuItem('More', 'Previous edit');
        await expectSliderText('Contrast', '+40');
    });

    test('is the one that Photo detail shows afterwards', async () => {
        await goToNextPhoto();
        await pressControl('Close editor');
        expect(await screen.findByRole('img', { name: /^Photo 2 of/ })).toBeOnTheScreen();
    });

    test('leaves the last photo saved, so closing on that asks nothing', async () => {
        await goToNextPhoto();
        await runAccessibilityAction(screen.getByRole('img', { name: 'Preview' }), 'Previous photo');
        await expectSliderText('Contrast', '+40');
        await pressControl('Close editor');
        expect(await screen.findByRole('radio', { name: 'Edited' })).toBeChecked();
    });

    test("is replaced by the last photo, unsaved, at the notice's Undo", async () => {
        await goToNextPhoto();
        await pressControl('Undo save');
        await expectSliderText('Contrast', '+40');
        await pressControl('Close editor');
        expect(await screen.findByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
    });

    test("gets the toolbar's Undo back at its first change", async () => {
        await goToNextPhoto();
        await setSlider('Contrast', 10);
        await pressControl('Undo');
        await expectSliderText('Contrast', '0');
    });

    test('opens from the filmstrip', async () => {
        await chooseMenuItem('More', 'Show filmstrip');
        await waitFor(() => expect(screen.getAllByRole('radio', { name: /^Photo from/ }).length).toBeGreaterThan(1));
        await fireEventAsync.press(screen.getAllByRole('radio', { name: /^Photo from/ })[1]);
        await expectSliderText('Contrast', '0');
    });
});
