const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./dev/scripts/chromium');

module.exports = defineConfig({
    testDir: 'test',
    testMatch: '*.spec.js',
    globalSetup: './test/support/serveBuild.js',
    workers: '100%',
    timeout: 180_000,
    expect: { timeout: 30_000 },
    forbidOnly: Boolean(process.env.CI),
    // Double taps and notices depend on real time, so a stalled machine can fail them. A retry is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    use: {
        baseURL: process.env.PLAINLIGHT_TEST_URL,
        viewport: { width: 390, height: 844 },
        actionTimeout: 30_000,
        launchOptions: getLaunchOptions(),
        screenshot: 'only-on-failure',
    },
});
