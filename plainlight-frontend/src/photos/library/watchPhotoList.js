import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';
import { getLocalDate } from '../../utilities/localDate';

// More than a tablet's screen holds.
export const PAGE_SIZE = 120;
// Pages farther than this from the one on screen are dropped, so memory does not grow with scrolling.
const KEPT_PAGE_DISTANCE = 3;

/** Returns the record at `index` of a list from `watchPhotoList`, or undefined while its page is not loaded. */
export function getListedPhoto({ pages }, index) {
    return pages.get(Math.floor(index / PAGE_SIZE))?.[index % PAGE_SIZE];
}

function countDates(photos) {
    return Object.entries(countBy(photos, getLocalDate)).map(([date, count]) => ({ date, count }));
}

/**
 * Keeps the part of a query's photos that is on screen in step with the library. `onList` receives each new
 * `{dates, count, pages, isCounted}`, where `dates` holds `{date, count}`, newest first. The first page is reported as
 * a list of its own, without `isCounted`, because counting the rest takes longer in a large library.
 */
export function watchPhotoList(library, query, { onList, onError }) {
    // Holds the records that were saved during a load, whose pages may have been read before that.
    const savedPhotosById = new Map();
    let list = null;
    let shownPageIndex = 0;
    let isStale = false;
    let isLoading = false;
    let isStopped = false;

    function loadPage(pageIndex) {
        return library.listPhotos(query, { offset: pageIndex * PAGE_SIZE, limit: PAGE_SIZE });
    }

    function listNeededPageIndexes(photoCount) {
        const pageIndex = Math.min(shownPageIndex, Math.floor(photoCount / PAGE_SIZE));
        return [pageIndex, pageIndex + 1, pageIndex - 1].filter(
            (index) => index >= 0 && index * PAGE_SIZE < photoCount,
        );
    }

    function publishList({ dates, pages, isCounted }) {
        const pageEntries = [...pages]
            .filter(([pageIndex]) => Math.abs(pageIndex - shownPageIndex) <= KEPT_PAGE_DISTANCE)
            .map(([pageIndex, photos]) => [pageIndex, photos.map((photo) => savedPhotosById.get(photo.id) ?? photo)]);
        list = { dates, isCounted, count: sumBy(dates, 'count'), pages: new Map(pageEntries) };
        if (!isStopped) {
            onList(list);
        }
    }

    /** Resolves to the list after one more step of loading. */
    async function loadNextList() {
        if (!list) {
            const photos = await loadPage(0);
            return { dates: countDates(photos), pages: [[0, photos]], isCounted: photos.length < PAGE_SIZE };
        }
        if (isStale) {
            isStale = false;
            const dates = await library.countPhotosByDate(query);
            const pageIndexes = listNeededPageIndexes(sumBy(dates, 'count'));
            const pages = await Promise.all(pageIndexes.map(async (index) => [index, await loadPage(index)]));
            return { dates, pages, isCounted: true };
        }
        if (!list.isCounted) {
            return { dates: await library.countPhotosByDate(query), pages: list.pages, isCounted: true };
        }
        const missingIndex = findMissingPageIndex();
        const photos = await loadPage(missingIndex);
        return { ...list, pages: [...list.pages, [missingIndex, photos]] };
    }

    function findMissingPageIndex() {
        return listNeededPageIndexes(list.count).find((pageIndex) => !list.pages.has(pageIndex));
    }

    async function loadUntilCurrent() {
        if (isLoading) {
            return;
        }
        isLoading = true;
        try {
            while (!isStopped && (!list?.isCounted || isStale || findMissingPageIndex() !== undefined)) {
                savedPhotosById.clear();
                publishList(await loadNextList());
            }
        } catch (error) {
            if (!isStopped) {
                onError(error);
            }
        }
        isLoading = false;
    }

    const unsubscribe = library.subscribe(({ savedPhotos, changesLists }) => {
        if (changesLists) {
            isStale = true;
            loadUntilCurrent();
            return;
        }
        if (!isLoading) {
            savedPhotosById.clear();
        }
        savedPhotos.forEach((photo) => savedPhotosById.set(photo.id, photo));
        if (list && [...list.pages.values()].flat().some((photo) => savedPhotosById.has(photo.id))) {
            publishList(list);
        }
    });
    loadUntilCurrent();

    return {
        /** Loads the pages around the photo at `index`. */
        showIndex(index) {
            shownPageIndex = Math.floor(index / PAGE_SIZE);
            loadUntilCurrent();
        },
        stopWatching() {
            isStopped = true;
            unsubscribe();
        },
    };
}
