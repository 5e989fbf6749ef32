import noop from 'lodash/noop';
import { createFaultInjector } from '../../../test/storage/createFaultInjector';
import { createMemoryFiles } from '../../../test/storage/createMemoryFiles';
import { readJsonFile, writeJsonFile } from './jsonFiles';

test.each([0, 1, 2, 3, 4])('a write that fails at operation %i leaves the last value', async (faultIndex) => {
    const { files, interruptedFiles } = createMemoryFiles();
    await writeJsonFile(files, 'value.json', 'first');
    await writeJsonFile(files, 'value.json', 'second');
    const failingFiles = createFaultInjector({ mode: 'fail', faultIndex }).wrapAdapter(files, interruptedFiles);
    await writeJsonFile(failingFiles, 'value.json', 'third').catch(noop);
    expect(await readJsonFile(files, 'value.json')).toBe('second');
});

test.each([0, 1, 2, 3])(
    'a write over a damaged file that fails at operation %i leaves the previous value',
    async (faultIndex) => {
        const { files, interruptedFiles } = createMemoryFiles();
        await writeJsonFile(files, 'value.json', 'first');
        await writeJsonFile(files, 'value.json', 'second');
        await files.writeText('value.json', '"sec');
        const failingFiles = createFaultInjector({ mode: 'fail', faultIndex }).wrapAdapter(files, interruptedFiles);
        await writeJsonFile(failingFiles, 'value.json', 'third').catch(noop);
        expect(await readJsonFile(files, 'value.json')).toBe('first');
    },
);
