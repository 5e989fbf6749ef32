import {
    formatAperture,
    formatCameraName,
    formatCaptureTime,
    formatCoordinates,
    formatEvBias,
    formatFocalLength,
    formatIso,
    formatLensName,
    formatShutter,
} from './formatExif';

test.each([
    ['Canon', 'Canon EOS 7D', 'Canon EOS 7D'],
    ['NIKON CORPORATION', 'NIKON Z 6', 'NIKON Z 6'],
    ['OLYMPUS IMAGING CORP.', 'E-P3', 'Olympus E-P3'],
    ['RICOH IMAGING COMPANY, LTD.', 'PENTAX K-3 II', 'PENTAX K-3 II'],
    ['EASTMAN KODAK COMPANY', 'KODAK DX4530', 'KODAK DX4530'],
    ['LG Mobile', 'LG-H815', 'LG-H815'],
    ['samsung', 'SM-S9080', 'Samsung SM-S9080'],
    ['DJI', 'FC3582', 'DJI FC3582'],
    ['OnePlus', 'CPH2581', 'OnePlus CPH2581'],
    [undefined, 'X100V', 'X100V'],
    ['Apple', undefined, 'Apple'],
    [undefined, undefined, null],
])('formatCameraName joins %s and %s as %s', (make, model, expected) => {
    expect(formatCameraName({ make, model })).toBe(expected);
});

test.each([
    [formatLensName, { model: 'iPhone 7', lens: 'iPhone 7 back camera 3.99mm f/1.8' }, 'Back camera 3.99mm f/1.8'],
    [formatLensName, { lens: '----' }, null],
    [formatLensName, {}, null],
    [formatShutter, 0.004, '1/250 s'],
    [formatShutter, 0.25, '1/4 s'],
    [formatShutter, 0.8, '0.8 s'],
    [formatShutter, 30, '30 s'],
    [formatShutter, undefined, null],
    [formatAperture, 1.7799999, 'f/1.8'],
    [formatAperture, 0.95, 'f/0.95'],
    [formatAperture, 8, 'f/8'],
    [formatFocalLength, 26, '26 mm'],
    [formatFocalLength, 6.765, '6.8 mm'],
    [formatIso, 100, 'ISO 100'],
    [formatEvBias, -2 / 3, '−0.7 EV'],
    [formatEvBias, 1, '+1 EV'],
    [formatEvBias, 0, '0 EV'],
    [formatEvBias, undefined, null],
    [formatCoordinates, { lat: -33.8557, lon: 151.21038 }, '33.85570°\u00A0S, 151.21038°\u00A0E'],
    [formatCoordinates, { lat: null, lon: null }, null],
])('%p of %j is %j', (formatValue, value, expected) => {
    expect(formatValue(value)).toBe(expected);
});

test('formatCaptureTime shows the time where the photo was taken', () => {
    const photo = { capturedAt: '2020-09-19T10:55:57.000Z', exif: { localTime: '2020-09-19T20:55:57' } };
    expect(formatCaptureTime(photo)).toBe('19 Sep 2020, 20:55');
});

test.each(['2024-03-10T02:30:00', '2024-03-31T01:30:00', '2024-03-31T02:30:00'])(
    "formatCaptureTime keeps %s, which daylight saving time may skip in the device's zone",
    (localTime) => {
        expect(formatCaptureTime({ exif: { localTime } }, "yyyy-MM-dd'T'HH:mm:ss")).toBe(localTime);
    },
);
