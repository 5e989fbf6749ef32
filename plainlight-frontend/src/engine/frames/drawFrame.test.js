import sharp from 'sharp';
import { loadSkia } from '../../../test/loadSkia';
import { testTypefaces } from '../../../test/testTypefaces';
import { createTypesetterLoader } from './createTypesetter';
import { drawFrame } from './drawFrame';
import { DEFAULT_FRAME } from './frameOptions';
import { planFrame, scalePlan } from './planFrame';

const PHOTO_SIZE = { width: 601, height: 403 };
const PHOTO_PIXELS = Buffer.from(
    Array.from({ length: PHOTO_SIZE.width * PHOTO_SIZE.height * 3 }, (_, index) => (index * 37) % 251),
);

let Skia;
let typesetter;
let image;
beforeAll(async () => {
    Skia = await loadSkia();
    typesetter = await createTypesetterLoader({ Skia, typefaces: testTypefaces })();
    const png = await sharp(PHOTO_PIXELS, { raw: { ...PHOTO_SIZE, channels: 3 } })
        .png()
        .toBuffer();
    image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));
});

/** Returns the plan, and `readRegion(rect)`, which resolves to that region's RGB bytes. */
function renderFrame(frame, colorSpace = 'srgb') {
    const plan = scalePlan(planFrame([{ ...PHOTO_SIZE, details: {} }], { ...DEFAULT_FRAME, ...frame }, typesetter), 1);
    const surface = Skia.Surface.Make(plan.width, plan.height);
    drawFrame(surface.getCanvas(), plan, { Skia, typesetter, images: [image], colorSpace });
    const png = surface.makeImageSnapshot().encodeToBytes();
    const readRegion = ({ x, y, width, height }) =>
        sharp(png).extract({ left: x, top: y, width, height }).removeAlpha().raw().toBuffer();
    return { plan, readRegion };
}

function getMinLevel(bytes) {
    return bytes.reduce((minLevel, level) => Math.min(minLevel, level));
}

function getMaxRedExcess(bytes) {
    return bytes.reduce((max, level, index) => (index % 3 === 0 ? Math.max(max, level - bytes[index + 2]) : max), 0);
}

test('a full-size frame copies the photo without changing a pixel', async () => {
    const { plan, readRegion } = renderFrame({ layout: 'story', paddingPct: 7, title: 'Lake Bled' });
    expect((await readRegion(plan.cells[0])).equals(PHOTO_PIXELS)).toBe(true);
});

test.each([
    ['white', 255],
    ['black', 0],
])('a %s border has level %i', async (borderColor, expectedLevel) => {
    const { plan, readRegion } = renderFrame({ borderColor });
    const topBorder = await readRegion({ x: 0, y: 0, width: plan.width, height: plan.cells[0].y });
    expect(new Set(topBorder)).toEqual(new Set([expectedLevel]));
});

test('a title that is too long stops at the edge of the photo', async () => {
    const { plan, readRegion } = renderFrame({ title: 'W'.repeat(200) });
    const [cell] = plan.cells;
    const bar = { y: cell.y + cell.height, height: plan.height - cell.y - cell.height };
    expect(getMinLevel(await readRegion({ ...bar, x: cell.x + cell.width - 40, width: 40 }))).toBeLessThan(128);
    expect(getMinLevel(await readRegion({ ...bar, x: cell.x + cell.width, width: cell.x }))).toBe(255);
});

test('the amber edge print is converted for a Display P3 frame, where its sRGB values would oversaturate', async () => {
    async function measureEdgePrint(colorSpace) {
        const { plan, readRegion } = renderFrame({ style: 'film' }, colorSpace);
        return getMaxRedExcess(await readRegion({ x: 0, y: 0, width: plan.width, height: plan.cells[0].y }));
    }
    expect(await measureEdgePrint('display-p3')).toBeLessThan((await measureEdgePrint('srgb')) - 20);
});
