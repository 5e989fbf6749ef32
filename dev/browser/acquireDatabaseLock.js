const LOCK_NAME = 'database';
// On a reload, the previous page holds the lock for a moment longer.
const NOTICE_DELAY_MS = 500;

/** Resolves once no other tab runs the app, and says so until then: a browser lets only one tab open the database. */
export async function acquireDatabaseLock() {
    const notice = document.getElementById('other-tab-notice');
    const timeoutId = setTimeout(() => notice.showModal(), NOTICE_DELAY_MS);
    await new Promise((resolve) => {
        navigator.locks.request(LOCK_NAME, () => {
            resolve();
            // This promise never settles, so the lock is held until the page closes.
            return new Promise(() => {});
        });
    });
    clearTimeout(timeoutId);
    notice.close();
}
