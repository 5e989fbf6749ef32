import { createEditStack, pushStep } from '../edits/editStack';
import { createStore } from './createStore';
import { commitStep, openStacks, readStacks, saveChanges, selectEdit } from './editorSlice';

const STEP = { kind: 'manual' };

describe('a photo whose save fails on a full disk after the Editor left it', () => {
    let savedStacksById;
    let store;

    const readPhotoStacks = (id) => store.dispatch(readStacks({ id }));

    async function openPhotoParams(id) {
        store.dispatch(openStacks(await readPhotoStacks(id)));
        return selectEdit(store.getState()).params;
    }

    beforeEach(async () => {
        savedStacksById = { first: createEditStack({ id: 'first' }), second: createEditStack({ id: 'second' }) };
        const rejectWrite = () => Promise.reject(new Error('ENOSPC'));
        const library = {
            loadEditStack: async ({ id }) => savedStacksById[id],
            loadDraft: async () => null,
            saveDraft: rejectWrite,
            saveEditStack: rejectWrite,
        };
        store = createStore({ library });
        await openPhotoParams('first');
        const nextStacks = await readPhotoStacks('second');
        const writes = [store.dispatch(commitStep({ params: { exposure: 1 } }, STEP)), store.dispatch(saveChanges())];
        store.dispatch(openStacks(nextStacks));
        await Promise.allSettled(writes);
    });

    test('reopens with its changes', async () => {
        expect(await openPhotoParams('first')).toMatchObject({ exposure: 1 });
    });

    test('gets them back only once, so that they can be discarded', async () => {
        await openPhotoParams('first');
        expect(await openPhotoParams('first')).toMatchObject({ exposure: 0 });
    });

    test('keeps a later batch edit', async () => {
        savedStacksById.first = pushStep(savedStacksById.first, { params: { contrast: 20 } }, STEP);
        expect(await openPhotoParams('first')).toMatchObject({ contrast: 20 });
    });
});
