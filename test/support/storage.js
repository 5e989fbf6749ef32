/** Runs `sql` on the app's database and returns its rows. */
export function runQuery(page, sql, parameters = []) {
    return page.evaluate(
        async (query) => (await globalThis.devServices.openDatabase()).getAllAsync(...query),
        [sql, parameters],
    );
}

/** Returns the ids of the photos that have a directory, oldest first. */
export async function listPhotoIds(page) {
    return (await page.evaluate(() => globalThis.devServices.files.list('photos'))).sort();
}
