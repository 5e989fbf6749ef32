import { rejectOnAbort } from './abort';

test('rejectOnAbort rejects while its promise is still pending', async () => {
    const controller = new AbortController();
    const result = rejectOnAbort(new Promise(() => {}), controller.signal);
    controller.abort();
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
