/** Runs `sql` on the app's database and returns its rows. */
export function runQuery(page, sql, parameters = []) {
    return page.evaluate(
        async (query) => (await globalThis.devServices.openDatabase()).getAllAsync(...query),
        [sql, parameters],
    );
}

export function listPhotoDirectories(page) {
    return page.evaluate(() => globalThis.devServices.files.list('photos'));
}
