import { act, renderHook } from '@testing-library/react-native';
import { useMapBuildingCallback } from './useMapBuildingCallback';
import { NoticeContext } from './useNotice';
import { ServicesContext } from './useServices';

const SOURCE = { isDisposed: false };
const PREVIEW_OPTIONS = { width: 4, height: 3 };

/** Edits are strings here. The engine prepares one only when the test calls `finishPreparation`. */
function mountHook() {
    const preparedEdits = new Set(['prepared']);
    const preparations = [];
    const services = {
        engine: {
            isPreviewPrepared: (source, edit) => preparedEdits.has(edit),
            preparePreview: (source, edit) =>
                new Promise((resolve, reject) => preparations.push({ edit, resolve, reject })),
        },
    };
    const renderedEdits = [];
    const renderEdit = (edit) => renderedEdits.push(edit);
    const showNotice = jest.fn();
    const { result, unmount } = renderHook(() => useMapBuildingCallback(SOURCE, PREVIEW_OPTIONS, renderEdit), {
        wrapper: ({ children }) => (
            <ServicesContext value={services}>
                <NoticeContext value={showNotice}>{children}</NoticeContext>
            </ServicesContext>
        ),
    });

    async function finishPreparation() {
        const { edit, resolve } = preparations.shift();
        preparedEdits.add(edit);
        await act(async () => resolve());
    }

    const failPreparation = () => act(async () => preparations.shift().reject(new Error('GPU context lost')));
    return { requestRender: result.current, finishPreparation, failPreparation, renderedEdits, showNotice, unmount };
}

test('renders a prepared edit synchronously', () => {
    const { requestRender, renderedEdits } = mountHook();
    requestRender('prepared');
    expect(renderedEdits).toEqual(['prepared']);
});

test('renders another edit only after it is prepared', async () => {
    const { requestRender, finishPreparation, renderedEdits } = mountHook();
    requestRender('area');
    expect(renderedEdits).toEqual([]);
    await finishPreparation();
    expect(renderedEdits).toEqual(['area']);
});

test('skips all but the last of the edits that arrive during a preparation', async () => {
    const { requestRender, finishPreparation, renderedEdits } = mountHook();
    ['first', 'second', 'third'].forEach((edit) => requestRender(edit));
    await finishPreparation();
    await finishPreparation();
    expect(renderedEdits).toEqual(['first', 'third']);
});

test('does not render an edit over a later one', async () => {
    const { requestRender, finishPreparation, renderedEdits } = mountHook();
    requestRender('area');
    requestRender('prepared');
    await finishPreparation();
    expect(renderedEdits).toEqual(['area', 'prepared']);
});

test('does not render after unmounting', async () => {
    const { requestRender, finishPreparation, renderedEdits, unmount } = mountHook();
    requestRender('area');
    unmount();
    await finishPreparation();
    expect(renderedEdits).toEqual([]);
});

test('tells the user when a preparation fails', async () => {
    const { requestRender, failPreparation, showNotice } = mountHook();
    requestRender('area');
    await failPreparation();
    expect(showNotice).toHaveBeenCalledWith("Couldn't show this edit.");
});

test('renders the edit that arrived during a failed preparation', async () => {
    const { requestRender, failPreparation, renderedEdits } = mountHook();
    requestRender('area');
    requestRender('prepared');
    await failPreparation();
    expect(renderedEdits).toEqual(['prepared']);
});

test('tells the user only once about repeated failures', async () => {
    const { requestRender, failPreparation, showNotice } = mountHook();
    for (const edit of ['first', 'second']) {
        requestRender(edit);
        await failPreparation();
    }
    expect(showNotice).toHaveBeenCalledTimes(1);
});
