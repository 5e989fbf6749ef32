import * as fc from 'fast-check';
import range from 'lodash/range';
import { sanitizeMasks } from 'plainlight-params';
import { createFaultInjector } from '../../../test/storage/createFaultInjector';
import { createMemoryFiles } from '../../../test/storage/createMemoryFiles';
import { createEditStack, moveCursor, pushStep } from '../../edits/editStack';
import { createDraftFiles } from './createDraftFiles';
import { getPhotoDirectory } from './photoFiles';

const PHOTO = { id: 'photo' };
const STROKE = {
    points: range(20).map((index) => ({ x: index / 20, y: 0.5 })),
    radius: 0.05,
    feather: 50,
    erase: false,
};
const [BRUSH_MASK] = sanitizeMasks([{ components: [{ type: 'brush', strokes: [] }] }]);

const setContrast = (contrast) => (stack) => pushStep(stack, { params: { contrast } }, { kind: 'manual' });
const shiftCursor = (offset) => (stack) => moveCursor(stack, stack.cursor + offset);
const reopenAndEdit = (stack) => setContrast(-1)(JSON.parse(JSON.stringify(stack)));

function addStroke(stack) {
    const [brush] = (stack.masks[0] ?? BRUSH_MASK).components;
    const masks = [{ ...BRUSH_MASK, components: [{ ...brush, strokes: [...brush.strokes, STROKE] }] }];
    return pushStep(stack, { masks }, { kind: 'manual' });
}

/** Returns the stack after each of `actions`, which are a second apart. */
function listStacks(actions) {
    let stack = createEditStack(PHOTO);
    return actions.map((runAction) => {
        jest.advanceTimersByTime(1000);
        stack = runAction(stack);
        return stack;
    });
}

beforeAll(() => jest.useFakeTimers());

test('a draft is the same after a relaunch, following any steps, undos and redos', async () => {
    const actionArbitrary = fc.oneof(
        fc.nat(100).map(setContrast),
        fc.integer({ min: -3, max: 3 }).map(shiftCursor),
        fc.constantFrom(addStroke, reopenAndEdit),
    );
    await fc.assert(
        fc.asyncProperty(fc.array(actionArbitrary, { minLength: 1 }).map(listStacks), async (stacks) => {
            const { files } = createMemoryFiles();
            const draftFiles = createDraftFiles(files);
            for (const stack of stacks) {
                await draftFiles.writeDraft(stack);
            }
            expect(await createDraftFiles(files).readDraft(PHOTO.id)).toEqual(stacks.at(-1));
        }),
    );
});

test('the 200th brush stroke writes no more than the second did', async () => {
    const { files } = createMemoryFiles();
    const writeText = jest.spyOn(files, 'writeText');
    const draftFiles = createDraftFiles(files);
    const byteCounts = [];
    for (const stack of listStacks(Array(200).fill(addStroke))) {
        await draftFiles.writeDraft(stack);
        byteCounts.push(await files.getSize(getPhotoDirectory(PHOTO.id)));
    }
    // The marker and the first snapshot.
    expect(writeText).toHaveBeenCalledTimes(2);
    expect(byteCounts[199] - byteCounts[198]).toBeLessThan(1.01 * (byteCounts[1] - byteCounts[0]));
});

test('a crash at any operation leaves the last completed draft or the next', async () => {
    const stacks = listStacks([setContrast(1), addStroke, addStroke, reopenAndEdit, addStroke]);
    let writtenCount = 0;
    for (let faultIndex = 0; writtenCount < stacks.length; faultIndex++) {
        const { files, interruptedFiles } = createMemoryFiles();
        const faultInjector = createFaultInjector({ mode: 'stop', faultIndex });
        const draftFiles = createDraftFiles(faultInjector.wrapAdapter(files, interruptedFiles));
        async function writeDrafts() {
            for (writtenCount = 0; writtenCount < stacks.length; writtenCount++) {
                await draftFiles.writeDraft(stacks[writtenCount]);
            }
        }
        await Promise.race([writeDrafts(), faultInjector.waitUntilStopped()]);
        const expectedDrafts = [stacks[writtenCount - 1] ?? null, stacks[writtenCount]];
        expect(expectedDrafts).toContainEqual(await createDraftFiles(files).readDraft(PHOTO.id));
    }
});

test('a step whose write failed is stored with the next one', async () => {
    const { files, interruptedFiles } = createMemoryFiles();
    jest.spyOn(files, 'appendBytes').mockImplementationOnce(async (path, bytes) => {
        interruptedFiles.appendBytes(path, bytes);
        throw new Error('No space left on device');
    });
    const draftFiles = createDraftFiles(files);
    const stacks = listStacks([addStroke, addStroke, addStroke]);
    await draftFiles.writeDraft(stacks[0]);
    await expect(draftFiles.writeDraft(stacks[1])).rejects.toThrow('No space');
    await draftFiles.writeDraft(stacks[2]);
    expect(await draftFiles.readDraft(PHOTO.id)).toEqual(stacks[2]);
});
