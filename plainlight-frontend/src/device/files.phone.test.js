import { File } from 'expo-file-system';
import { randomFillSync } from 'node:crypto';
import { externalFiles, files } from './files';

afterEach(() => jest.restoreAllMocks());

test.each([
    ['files', (path) => files.readBytes(path)],
    ['externalFiles', (path) => externalFiles.readBytes(files.getUri(path))],
])('%s.readBytes returns a file that does not fit the Java heap', async (_, readBytes) => {
    const content = randomFillSync(new Uint8Array(40e6 + 1));
    await files.writeBytes('large', content);
    jest.spyOn(File.prototype, 'bytes').mockRejectedValue(new Error('java.lang.OutOfMemoryError'));
    expect(Buffer.compare(await readBytes('large'), content)).toBe(0);
});

test.each([
    [1, 2, [11, 12]],
    [2, 9, [12, 13]],
    [4, 1, []],
])('readRange at offset %i with length %i returns %j', async (offset, length, expectedBytes) => {
    await files.writeBytes('small', Uint8Array.of(10, 11, 12, 13));
    expect([...(await files.readRange('small', offset, length))]).toEqual(expectedBytes);
});

test('readText returns the text of a file that is truncated inside a character', async () => {
    await files.writeBytes('truncated', Buffer.from('Café').subarray(0, -1));
    jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('The text encoding could not be determined'));
    expect(await files.readText('truncated')).toBe('Caf\uFFFD');
});

test('appendBytes creates a file and then extends it', async () => {
    await files.appendBytes('directory/appended', Uint8Array.of(1));
    await files.appendBytes('directory/appended', Uint8Array.of(2, 3));
    expect([...(await files.readBytes('directory/appended'))]).toEqual([1, 2, 3]);
});

test('appendBytes does not use the append option, which crashes iOS on a full disk', async () => {
    await files.writeBytes('journal', Uint8Array.of(1));
    const write = jest.spyOn(File.prototype, 'write');
    await files.appendBytes('journal', Uint8Array.of(2));
    expect(write).not.toHaveBeenCalled();
});

test('writeBytes rejects if the system writes only part of the bytes', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function writeFirstByte(bytes) {
        write.call(this, bytes.subarray(0, 1));
    });
    await expect(files.writeBytes('partial', Uint8Array.of(1, 2, 3))).rejects.toThrow('Wrote 1 of 3 bytes');
});
