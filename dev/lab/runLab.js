// Usage: npm run lab -- JOBS.json RESULTS.json
const fs = require('node:fs');
const path = require('node:path');
const { pipeline } = require('node:stream/promises');
const { chromium } = require('@playwright/test');
const { getLaunchOptions } = require('../scripts/chromium');
const { serveWebBuild } = require('../scripts/webBuild');

const JOB_FILE_URL = /^\/jobs\/(\d+)\/(input|reference|output)$/;

/** Streams a job's files over HTTP, which is far faster than passing bytes through the DevTools protocol. */
async function transferJobFile(jobs, request, response) {
    const [, jobIndex, field] = JOB_FILE_URL.exec(request.url);
    const filePath = jobs[jobIndex][field];
    if (field === 'output') {
        await pipeline(request, fs.createWriteStream(filePath));
        response.end();
    } else {
        const file = await fs.promises.open(filePath);
        await pipeline(file.createReadStream(), response);
    }
}

async function runJobs(jobs) {
    const server = await serveWebBuild((request, response) =>
        transferJobFile(jobs, request, response).catch(() => response.destroy()),
    );
    const browser = await chromium.launch(getLaunchOptions());
    try {
        const page = await browser.newPage();
        page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
        page.on('pageerror', (error) => console.error(error));
        await page.goto(`${server.url}/?lab`);
        await page.waitForFunction(() => globalThis.runLabJob);
        const results = [];
        for (const [jobIndex, job] of jobs.entries()) {
            results.push(await page.evaluate((args) => globalThis.runLabJob(...args), [job, `/jobs/${jobIndex}`]));
        }
        return results;
    } finally {
        await browser.close();
        server.close();
    }
}

async function main() {
    const [jobsPath, resultsPath] = process.argv
        .slice(2)
        .map((argument) => path.resolve(process.env.INIT_CWD ?? '.', argument));
    if (!resultsPath) {
        throw new Error('Usage: npm run lab -- JOBS.json RESULTS.json');
    }
    const results = await runJobs(JSON.parse(fs.readFileSync(jobsPath, 'utf8')));
    fs.writeFileSync(resultsPath, JSON.stringify(results, null, 2));
}

main().catch((error) => {
    console.error(error.message);
    process.exit(1);
});
