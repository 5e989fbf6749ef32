import { createUltraHdrJpeg } from '../../../test/hdrFiles';
import { METADATA_VERSION } from '../metadata/inspectPhoto';
import { refreshMetadata } from './refreshMetadata';

const IMPORT_TIME = '2026-06-01T10:00:00.000Z';
const UNDATED_RECORD = {
    name: 'IMG-20210315-WA0012.jpg',
    capturedAt: IMPORT_TIME,
    isUndated: true,
    lat: null,
    exif: {},
};

/** Resolves to `record` as it is after a refresh from the original `bytes`. */
function refreshRecord(record, bytes) {
    const files = {
        readBytes: async () => bytes ?? createUltraHdrJpeg({ exif: { IFD0: { ImageDescription: 'Pier' } } }),
    };
    const records = { updatePhotos: async (photoIds, getChanges) => [{ ...record, ...(await getChanges(record)) }] };
    return refreshMetadata({ files, records }, record);
}

test('an older record gains its date, caption and HDR mark', async () => {
    expect(await refreshRecord(UNDATED_RECORD)).toMatchObject({
        capturedAt: expect.stringMatching(/^2021-03-15/),
        isUndated: false,
        isHdr: true,
        exif: { caption: 'Pier' },
        metadataVersion: METADATA_VERSION,
    });
});

test('a shot keeps the time and position that the phone gave it', async () => {
    const shot = { ...UNDATED_RECORD, isUndated: false, lat: 48.5, lon: 2, exif: { localTime: '2026-06-01T12:00:00' } };
    expect(await refreshRecord(shot)).toMatchObject(shot);
});

test('the record of a damaged original is only marked as read', async () => {
    expect(await refreshRecord(UNDATED_RECORD, Uint8Array.of(1))).toEqual({
        ...UNDATED_RECORD,
        metadataVersion: METADATA_VERSION,
    });
});
