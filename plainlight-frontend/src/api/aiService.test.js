import { fetchPlan } from './aiService';

function fetchStubbedPlan(requestPlan) {
    return fetchPlan({ requestPlan }, 'token', {});
}

function rejectOnAbort(token, request, { signal }) {
    return new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an unanswered request times out after exactly 30 s', async () => {
    const onError = jest.fn();
    fetchStubbedPlan(rejectOnAbort).catch(onError);
    await jest.advanceTimersByTimeAsync(29_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test.each([['<html>Wi-Fi login</html>'], [null], [{ plan: [], rationale: '' }]])(
    'the response %j is unreadable',
    async (response) => {
        await expect(fetchStubbedPlan(async () => response)).rejects.toThrow("Couldn't read suggestion; try again");
    },
);
