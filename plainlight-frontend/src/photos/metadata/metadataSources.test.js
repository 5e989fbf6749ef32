// The same facts are read from EXIF, XMP, IPTC and the file's name.
import * as fc from 'fast-check';
import { createQuadrants, encodeFile, FILE_VARIANTS } from '../../../test/photoFiles';
import { concatBytes, encodeText, encodeUint16, encodeUint32 } from '../../utilities/bytes';
import { encodeSegment, joinSegments, SEGMENT_KINDS, splitSegments } from './containers/jpeg';
import { encodeTiff } from './encodeTiff';
import { inspectPhoto } from './inspectPhoto';

const MODIFY_DATE_FIELD = [0x0132, 'text', '2022:08:24 21:15:28'];

let plainImage;
beforeAll(async () => {
    plainImage = splitSegments(await FILE_VARIANTS.jpeg());
});

/** `payloads` has the bytes of each segment, by the name of its kind. */
function inspectSegments(payloads, fileName) {
    const segments = Object.entries(payloads).map(([name, payload]) => encodeSegment(SEGMENT_KINDS[name], payload));
    return inspectPhoto(joinSegments(plainImage, segments), fileName);
}

function buildXmp(attributes, elements = '') {
    const description = `<rdf:Description ${attributes}>${elements}</rdf:Description>`;
    return `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF>${description}</rdf:RDF></x:xmpmeta>`;
}

function inspectXmp(attributes, elements) {
    return inspectSegments({ xmp: encodeText(buildXmp(attributes, elements)) });
}

/** Each of `datasets` is `[number, text]`. Another Photoshop resource, of an odd length, precedes them. */
function encodeIptc(datasets, encoding = 'utf8') {
    const body = concatBytes(
        datasets.flatMap(([number, text]) => {
            const value = Buffer.from(text, encoding);
            return [[0x1c, 2, number], encodeUint16(value.length), value];
        }),
    );
    const encodeHeader = (id, length) => concatBytes([encodeText('8BIM'), encodeUint16(id, 0), encodeUint32(length)]);
    return concatBytes([encodeHeader(0x040c, 3), [0x1c, 2, 5, 0], encodeHeader(0x0404, body.length), body]);
}

describe('XMP', () => {
    test.each(['jpeg', 'png', 'webp', 'avif'])('is read from %s', async (format) => {
        const image = createQuadrants().withXmp(buildXmp('aux:Lens="24.0-70.0 mm f/4.0"')).toFormat(format);
        expect(inspectPhoto(await encodeFile(image)).exif.lens).toBe('24.0-70.0 mm f/4.0');
    });

    test.each(['exif:DateTimeOriginal', 'photoshop:DateCreated', 'xmp:CreateDate', 'xmp:ModifyDate'])(
        'dates a photo by %s',
        (name) => {
            expect(inspectXmp(`${name}="2019-05-04T18:30:00.062+02:00"`).capturedAt).toBe('2019-05-04T16:30:00.062Z');
        },
    );

    test('a date without a time takes the time that another property gives for that day', () => {
        const { exif } = inspectXmp('photoshop:DateCreated="2019-05-04" xmp:CreateDate="2019-05-04T18:30"');
        expect(exif).toEqual({ localTime: '2019-05-04T18:30:00' });
    });

    test.each([
        ['12,30.0S', -12.5],
        ['12,30,36N', 12.51],
        ['-12.5', -12.5],
    ])('reads the latitude "%s" as %d', (text, expectedLat) => {
        const photo = inspectXmp(`exif:GPSLatitude="${text}" exif:GPSLongitude="30,15W"`);
        expect(photo).toMatchObject({ lat: expect.closeTo(expectedLat), lon: -30.25 });
    });

    test('reads exposure values that are written as fractions', () => {
        expect(inspectXmp('exif:FNumber="28/10" exif:ExposureTime="1/250"').exif).toEqual({
            aperture: 2.8,
            shutterS: 0.004,
        });
    });

    test('identifies a namespace by its URI, whatever its prefix', () => {
        expect(inspectXmp('xmlns:xap="http://ns.adobe.com/xap/1.0/" xap:Rating="4"').exif).toEqual({ rating: 4 });
    });

    test('takes the default language of a title', () => {
        const items = '<rdf:li xml:lang="de">Hafen</rdf:li><rdf:li xml:lang="x-default">Harbor</rdf:li>';
        expect(inspectXmp('', `<dc:title><rdf:Alt>${items}</rdf:Alt></dc:title>`).exif.title).toBe('Harbor');
    });

    test('a property of any structure gives text or nothing', () => {
        const { element } = fc.letrec((tie) => ({
            element: fc
                .tuple(
                    fc.constantFrom('rdf:Bag', 'rdf:Alt', 'rdf:li', 'rdf:Description', 'dc:title'),
                    fc.array(tie('content'), { maxLength: 2 }),
                )
                .map(([name, contents]) => `<${name}>${contents.join('')}</${name}>`),
            content: fc.oneof({ depthSize: 'small' }, fc.string(), tie('element')),
        }));
        const nameArbitrary = fc.constantFrom('dc:title', 'dc:creator', 'exif:DateTimeOriginal', 'exif:GPSLatitude');
        fc.assert(
            fc.property(nameArbitrary, element, (name, content) => {
                const { exif } = inspectXmp('', `<${name}>${content}</${name}>`);
                expect(Object.values(exif).filter((value) => typeof value !== 'string')).toEqual([]);
            }),
        );
    });
});

describe('IPTC', () => {
    test('reads the credit, description and place', () => {
        const datasets = [
            [5, 'Harbor'],
            [25, 'pier'],
            [25, 'mist'],
            [80, 'Ann'],
            [80, 'Tom'],
            [90, 'Bergen'],
            [116, '© Ann'],
            [120, 'At dawn'],
        ];
        expect(inspectSegments({ iptc: encodeIptc(datasets) }).exif).toEqual({
            title: 'Harbor',
            keywords: ['pier', 'mist'],
            artist: 'Ann; Tom',
            place: { city: 'Bergen' },
            copyright: '© Ann',
            caption: 'At dawn',
        });
    });

    test('reads the date and time', () => {
        const iptc = encodeIptc([
            [55, '20190504'],
            [60, '183000+0200'],
        ]);
        expect(inspectSegments({ iptc }).capturedAt).toBe('2019-05-04T16:30:00.000Z');
    });

    test('reads Latin-1 text', () => {
        expect(inspectSegments({ iptc: encodeIptc([[80, 'Café']], 'latin1') }).exif.artist).toBe('Café');
    });

    test('a block that is truncated at any offset gives only complete values', () => {
        const iptc = encodeIptc([
            [5, 'Harbor'],
            [120, 'At dawn'],
        ]);
        fc.assert(
            fc.property(fc.nat(iptc.length), (length) => {
                expect({ title: 'Harbor', caption: 'At dawn' }).toMatchObject(
                    inspectSegments({ iptc: iptc.slice(0, length) }).exif,
                );
            }),
        );
    });
});

describe('EXIF', () => {
    test("reads Windows' title and keywords", () => {
        const encodeField = (tag, text) => [tag, 'byte', Buffer.from(`${text}\0`, 'utf16le')];
        const exif = encodeTiff([encodeField(0x9c9b, '港'), encodeField(0x9c9e, 'pier;mist')]);
        expect(inspectSegments({ exif }).exif).toEqual({ title: '港', keywords: ['pier', 'mist'] });
    });

    test.each(['OLYMPUS DIGITAL CAMERA  ', 'SONY DSC', 'LG-H815', 'DCIM\\100GOPRO'])('"%s" is no caption', (text) => {
        expect(
            inspectSegments({
                exif: encodeTiff([
                    [0x010e, 'text', text],
                    [0x0110, 'text', 'LG-H815'],
                ]),
            }).exif.caption,
        ).toBeUndefined();
    });

    test('ModifyDate dates a photo that has no other date', () => {
        expect(inspectSegments({ exif: encodeTiff([MODIFY_DATE_FIELD]) }, 'pier.jpg').exif.localTime).toBe(
            '2022-08-24T21:15:28',
        );
    });
});

describe('file names', () => {
    test.each([
        ['IMG_20210315_183456.jpg', '2021-03-15T18:34:56'],
        ['IMG20210315183456.jpg', '2021-03-15T18:34:56'],
        ['20210315_183456(1).jpg', '2021-03-15T18:34:56'],
        ['photo_2021-03-15_18-34-56.jpg', '2021-03-15T18:34:56'],
        ['Screenshot 2021-03-15 at 6.34.56\u202FPM.png', '2021-03-15T18:34:56'],
        ['WhatsApp Bild 2021-03-15 um 18.34.56.jpg', '2021-03-15T18:34:56'],
    ])('%s gives the local time %s', (fileName, expectedTime) => {
        expect(inspectSegments({}, fileName).exif).toEqual({ localTime: expectedTime });
    });

    test.each(['PXL_20210315_183456062.jpg', 'FB_IMG_1615833296062.jpg'])('%s gives a time in UTC', (fileName) => {
        expect(inspectSegments({}, fileName).capturedAt).toBe('2021-03-15T18:34:56.062Z');
    });

    test('a date in the name has priority over ModifyDate, and claims no time of day', () => {
        const { exif } = inspectSegments({ exif: encodeTiff([MODIFY_DATE_FIELD]) }, 'IMG-20210315-WA0012.jpg');
        expect(exif).toEqual({ localTime: '2021-03-15T12:00:00', isDateOnly: true });
    });

    test.each(['DSC_2021.jpg', '52021031512_o.jpg', 'IMG_20211345.jpg', 'scan-20990101.jpg'])(
        '%s gives no date',
        (fileName) => {
            expect(inspectSegments({}, fileName).capturedAt).toBeNull();
        },
    );

    test('any name gives no date, or a valid one in the past', () => {
        fc.assert(
            fc.property(
                fc.stringMatching(/^(PXL_|IMG_)?20[0-3]\d-?[01]\d-?[0-3]\d[ _]?\d{0,9}( PM)?\.jpg$/),
                (fileName) => {
                    expect(Date.parse(inspectSegments({}, fileName).capturedAt ?? 0)).toBeLessThan(Date.now() + 1e8);
                },
            ),
        );
    });
});
