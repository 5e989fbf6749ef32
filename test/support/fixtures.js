import { test as baseTest, expect } from '@playwright/test';

/** Runs a test on `page`, and fails it on an uncaught exception or an unexpected console error. */
export async function runWithErrorCheck(page, runTest, expectedConsoleError) {
    const errors = [];
    const addException = (error) => errors.push(error.stack ?? error.message);
    function addConsoleError(message) {
        if (message.type() === 'error' && !expectedConsoleError?.test(message.text())) {
            errors.push(message.text());
        }
    }
    page.on('pageerror', addException).on('console', addConsoleError);
    await runTest(page);
    page.off('pageerror', addException).off('console', addConsoleError);
    expect(errors).toEqual([]);
}

/** Playwright's `test`, extended to fail on any uncaught exception or console error in the page. */
export const test = baseTest.extend({
    /** A RegExp for the console errors that a test provokes on purpose. */
    expectedConsoleError: [null, { option: true }],
    page: ({ page, expectedConsoleError }, runTest) => runWithErrorCheck(page, runTest, expectedConsoleError),
});

export { expect };
