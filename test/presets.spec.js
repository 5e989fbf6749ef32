import { getSpread } from '../plainlight-frontend/test/levelMetrics';
import { chooseFiles, chooseMenuItem, getButton, getOption, openTab } from './support/controls';
import { openEditor, saveEdit, startEditing } from './support/editor';
import { PATCHES, pollPreview } from './support/editorPreview';
import { collectDownloads } from './support/exports';
import { expect, test } from './support/fixtures';
import { openFirstPhoto, openLibrary } from './support/photos';
import { readImageColor } from './support/pixels';
import { expectSlider, setSlider } from './support/sliders';

const LIGHTROOM_XMP = `\uFEFF<x:xmpmeta xmlns:x="adobe:ns:meta/">\r
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">\r
<rdf:Description xmlns:crs="http://ns.adobe.com/camera-raw-settings/1.0/" crs:Contrast2012="+24" crs:RedHue="+9"/>\r
</rdf:RDF></x:xmpmeta>`;

async function importPresetFile(page, name, content) {
    await startEditing(page, 'Presets');
    await getOption(page, 'Mine').click();
    await chooseFiles(page, 'Import Lightroom presets', {
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
    });
}

async function submitPresetName(page, name) {
    await page.getByRole('textbox', { name: 'Preset name' }).fill(name);
    await getButton(page, 'Save preset').click();
    await expect(getOption(page, name)).toBeVisible();
}

async function createContrastPreset(page, name) {
    await startEditing(page, 'Light');
    await setSlider(page, 'Contrast', 30);
    await openTab(page, 'Presets');
    await getOption(page, 'Mine').click();
    await getButton(page, 'New preset from this edit').click();
    await submitPresetName(page, name);
    await expect(page.getByText(`Added ${name} to your presets`)).toBeVisible();
    await getButton(page, 'Undo').click();
}

async function choosePresetAction(page, presetName, actionName) {
    await getOption(page, presetName).click();
    await getButton(page, `Options for ${presetName}`).click();
    await chooseMenuItem(page, actionName);
}

test('acceptance check 7: at strength 50 each param is halfway between its base and the preset', async ({ page }) => {
    await startEditing(page, 'Light');
    await setSlider(page, 'Contrast', 10);
    await openTab(page, 'Presets');
    await getOption(page, 'Punch').click();
    await setSlider(page, 'Strength', 50);

    // Punch sets contrast 32, highlights -28 and vibrance 36.
    await openTab(page, 'Light');
    await expectSlider(page, 'Contrast', 21);
    await expectSlider(page, 'Highlights', -14);
    await openTab(page, 'Color');
    await expectSlider(page, 'Vibrance', 18);
});

test('a color preset replaces a monochrome one in the preview', async ({ page }) => {
    await startEditing(page, 'Presets');
    await getOption(page, 'Mono').click();
    await getOption(page, 'Silver').click();
    await pollPreview(page, PATCHES.red, getSpread).toBeLessThan(3);
    await getOption(page, 'Everyday').click();
    await getOption(page, 'Clean').click();
    await pollPreview(page, PATCHES.red, getSpread).toBeGreaterThan(100);
});

test("a preset's thumbnail shows the photo with that preset", async ({ page }) => {
    await startEditing(page, 'Presets');
    await getOption(page, 'Mono').click();
    function pollRedPatch(name, measureColor) {
        const thumbnail = getOption(page, name).locator('canvas');
        return expect.poll(async () => measureColor(await readImageColor(await thumbnail.screenshot(), PATCHES.red)));
    }
    await pollRedPatch('None', getSpread).toBeGreaterThan(100);
    // An empty tile is gray too, but darker.
    await pollRedPatch('Silver', ([red]) => red).toBeGreaterThan(60);
    await pollRedPatch('Silver', getSpread).toBeLessThan(3);
});

test('a saved preset applies after a relaunch', async ({ page }) => {
    await createContrastPreset(page, 'Été 写真');
    await saveEdit(page);
    await page.reload();
    await openLibrary(page);
    await openFirstPhoto(page);
    await openEditor(page);
    await getOption(page, 'Mine').click();
    await getOption(page, 'Été 写真').click();
    await openTab(page, 'Light');
    await expectSlider(page, 'Contrast', 30);
});

test('renaming a preset replaces its name', async ({ page }) => {
    await createContrastPreset(page, 'First');
    await choosePresetAction(page, 'First', 'Rename');
    await submitPresetName(page, 'Second');
    await expect(getOption(page, 'First')).toBeHidden();
});

test('deleting a preset leaves its params on the photo', async ({ page }) => {
    await createContrastPreset(page, 'First');
    await choosePresetAction(page, 'First', 'Delete');
    await expect(getOption(page, 'First')).toBeHidden();
    await openTab(page, 'Light');
    await expectSlider(page, 'Contrast', 30);
});

test('a preset is shared as an .xmp file', async ({ page }) => {
    await createContrastPreset(page, 'First');
    const [file] = await collectDownloads(page, () => choosePresetAction(page, 'First', 'Share as .xmp'));
    expect(file.name).toBe('First.xmp');
    expect(file.buffer.toString()).toContain('crs:Contrast2012="30"');
});

test('a Lightroom preset imports, naming the settings that have no match', async ({ page }) => {
    await importPresetFile(page, 'Зима.xmp', LIGHTROOM_XMP);
    await expect(page.getByText('No match here for: Calibration.')).toBeVisible();
    await getButton(page, 'Done').click();
    await getOption(page, 'Зима').click();
    await openTab(page, 'Light');
    await expectSlider(page, 'Contrast', 24);
});

test('a preset file over 5 MB is refused with the limit', async ({ page }) => {
    await importPresetFile(page, 'large.xmp', LIGHTROOM_XMP.padEnd(5_300_000));
    await expect(page.getByText('This file is over the 5 MB limit for a preset.')).toBeVisible();
});
