import * as fc from 'fast-check';
import { partialParamsArbitrary } from 'plainlight-params/test/arbitraries';
import { UserError } from '../../utilities/UserError';
import { formatXmpPreset } from './formatXmpPreset';
import { parseXmpPreset } from './parseXmpPreset';

function buildXmp(attributes, elements = '') {
    return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
 <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description xmlns:crs="http://ns.adobe.com/camera-raw-settings/1.0/"
   ${attributes}>${elements}</rdf:Description>
 </rdf:RDF>
</x:xmpmeta>`;
}

const EXPOSURE_XMP = buildXmp('crs:Exposure2012="+0.40"');

test.each([
    ['attribute style', EXPOSURE_XMP],
    ['element style', buildXmp('', '<crs:Exposure2012>\n +0.40\n</crs:Exposure2012>')],
    ['CRLF line endings', EXPOSURE_XMP.replaceAll('\n', '\r\n')],
    ['CR line endings', EXPOSURE_XMP.replaceAll('\n', '\r')],
    ['a byte order mark and a declaration', `\uFEFF\n<?xml version="1.0"?>\n${EXPOSURE_XMP}`],
    ['the older xapmeta wrapper', EXPOSURE_XMP.replaceAll('xmpmeta', 'xapmeta')],
    ['trailing null bytes', `${EXPOSURE_XMP}\0\0`],
    ['another namespace prefix', EXPOSURE_XMP.replaceAll('crs', 'ns1')],
])('reads %s', (_, text) => {
    expect(parseXmpPreset(text).params).toEqual({ exposure: 0.52 });
});

test('reads a non-Latin name with character references', () => {
    const name = '<crs:Name><rdf:Alt><rdf:li xml:lang="x-default">写真 &amp; caf&#233;</rdf:li></rdf:Alt></crs:Name>';
    expect(parseXmpPreset(buildXmp('crs:Dehaze="1"', name)).name).toBe('写真 & café');
});

test('reads black and white as zero saturation with the gray mixer as HSL luminance', () => {
    const text = buildXmp('crs:ConvertToGrayscale="True" crs:Saturation="5" crs:GrayMixerBlue="-40"');
    expect(parseXmpPreset(text).params).toEqual({
        saturation: -100,
        hsl: { blue: { l: -68 } },
        lightroomStyle: { hsl: 0 },
    });
});

test('does not take the settings nested in a profile', () => {
    const look =
        '<crs:Look><rdf:Description crs:Name="Vintage"><crs:Parameters crs:Dehaze="90"/></rdf:Description></crs:Look>';
    expect(parseXmpPreset(buildXmp('crs:Dehaze="1"', look))).toEqual({
        name: null,
        params: { dehaze: 1 },
        ignored: ['Profile'],
        approximated: ['Dehaze'],
    });
});

test('lists only the unmatched settings that have an effect', () => {
    const text = buildXmp(
        'crs:Dehaze="1" crs:LensProfileEnable="1" crs:AutoLateralCA="1" crs:PerspectiveX="0" crs:SharpenDetail="25" crs:WhiteBalance="Custom" crs:Temperature="3500" crs:FutureGlow="4"',
    );
    expect(parseXmpPreset(text).ignored).toEqual([
        'Future Glow',
        'Lens corrections',
        'White balance of 3500 K, except on RAW photos',
    ]);
});

test.each([
    ['an empty file', ' \n', 'empty'],
    ['plain text', 's = { title = "Old" }', "isn't an .xmp preset"],
    ['other XML', '<svg><path/></svg>', 'no Lightroom settings'],
    ['a preset with no matching setting', buildXmp('crs:PerspectiveX="9"'), 'Perspective'],
    ['a malformed number', buildXmp('crs:Exposure2012="0,35"'), 'Exposure has a value that can\'t be read: "0,35"'],
])('rejects %s with the cause', (_, text, expectedMessage) => {
    expect(() => parseXmpPreset(text)).toThrow(expectedMessage);
});

test('names a curve that has more points than a curve here', () => {
    const points = Array.from({ length: 22 }, (_, index) => `<rdf:li>${index * 12}, ${index * 11}</rdf:li>`).join('');
    const xmp = buildXmp('', `<crs:ToneCurvePV2012><rdf:Seq>${points}</rdf:Seq></crs:ToneCurvePV2012>`);
    expect(parseXmpPreset(xmp).ignored).toEqual(['RGB curve of 22 points (reduced to 16)']);
});

test("names a value that is beyond its slider's range", () => {
    expect(parseXmpPreset(buildXmp('crs:Contrast2012="95"')).ignored).toEqual(['Contrast of 95 (limited to 80)']);
});

test.each([
    ['crs:WhiteBalance="Custom" crs:Temperature="3500" crs:Tint="+24"', { kelvin: 3500, tint: 24 }],
    ['crs:WhiteBalance="Cloudy"', { kelvin: 6500, tint: 10 }],
    ['crs:WhiteBalance="As Shot" crs:Temperature="3500"', undefined],
    ['crs:WhiteBalance="Auto" crs:Temperature="3500"', undefined],
])('reads %s as the white balance %j', (attributes, expected) => {
    expect(parseXmpPreset(buildXmp(`crs:Dehaze="1" ${attributes}`)).whiteBalance).toEqual(expected);
});

test('reads back a shared white balance', () => {
    const preset = { name: 'Shade', params: {}, whiteBalance: { kelvin: 7200, tint: -4 } };
    expect(parseXmpPreset(formatXmpPreset({ id: 'id', ...preset }))).toMatchObject(preset);
});

test('a shared Lightroom preset returns with its scaled Exposure', () => {
    const preset = { ...parseXmpPreset(EXPOSURE_XMP), name: 'Bright' };
    expect(parseXmpPreset(formatXmpPreset({ id: 'id', ...preset }))).toEqual({ ...preset, hasScaledExposure: true });
});

test('rejects a preset truncated at any offset', () => {
    fc.assert(
        fc.property(fc.nat(EXPOSURE_XMP.length - 1), (length) => {
            expect(() => parseXmpPreset(EXPOSURE_XMP.slice(0, length))).toThrow(UserError);
        }),
    );
});

test('reads back any preset that formatXmpPreset wrote', () => {
    const nameArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })).map((text) => `a${text}z`);
    fc.assert(
        fc.property(nameArbitrary, partialParamsArbitrary, (name, partial) => {
            const params = { exposure: 0.25, ...partial };
            expect(parseXmpPreset(formatXmpPreset({ id: 'id', name, params }))).toEqual({
                name,
                params,
                ignored: [],
                approximated: [],
            });
        }),
    );
});
