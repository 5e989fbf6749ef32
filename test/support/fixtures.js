import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, extended to fail on any uncaught exception or console error in the page. */
export const test = baseTest.extend({
    /** A RegExp for the console errors that a test provokes on purpose. */
    expectedConsoleError: [null, { option: true }],
    page: async ({ page, expectedConsoleError }, runTest) => {
        const errors = [];
        page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
        page.on('console', (message) => {
            if (message.type() === 'error' && !expectedConsoleError?.test(message.text())) {
                errors.push(message.text());
            }
        });
        await runTest(page);
        expect(errors).toEqual([]);
    },
});

export { expect };
