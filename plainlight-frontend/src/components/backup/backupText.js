import compact from 'lodash/compact';
import { formatCount } from '../../utilities/formatCount';

const TEXTS_BY_KIND = {
    backup: {
        name: 'Backup',
        progressTitle: 'Backing up',
        interruptionNote: 'What was already backed up is safe, and the next backup continues from there.',
    },
    removal: {
        name: 'Removal',
        progressTitle: 'Removing from the backup',
        interruptionNote: 'The next backup offers to remove the rest.',
    },
    restore: {
        name: 'Restore',
        progressTitle: 'Restoring',
        interruptionNote: 'The photos restored so far stay in your library. Restore again to continue.',
    },
};

/** Returns ProgressSheet's `title`, `detail` and `progress`. `photoCount` is 0 until the photos are counted. */
export function describeProgress(kind, { photoIndex, photoCount }) {
    const title = TEXTS_BY_KIND[kind].progressTitle;
    return photoCount > 0
        ? { title, detail: `Photo ${photoIndex + 1} of ${photoCount}`, progress: photoIndex / photoCount }
        : { title, detail: 'Reading the folder', progress: 0 };
}

function describeBackup({ copiedCount, removedCount, problems }, directory) {
    if (removedCount > 0) {
        return `${formatCount(removedCount, 'photo')} removed from the backup.`;
    }
    return copiedCount + problems.length > 0
        ? `${formatCount(copiedCount, 'photo')} backed up to ${directory.name}.`
        : `Your backup in ${directory.name} is up to date.`;
}

function describeRestore({ countsByOutcome: { added, updated, unchanged } }) {
    const totals = compact([
        `${formatCount(added, 'photo')} restored`,
        updated > 0 && `${updated.toLocaleString('en-US')} updated`,
        unchanged > 0 && `${unchanged.toLocaleString('en-US')} already in your library`,
    ]);
    return `${totals.join(', ')}.`;
}

/** Returns the `title` and `message` for a result of the backup slice. */
export function describeResult(kind, { summary, directory, wasCanceled, errorMessage }) {
    const { name, interruptionNote } = TEXTS_BY_KIND[kind];
    if (wasCanceled) {
        return { title: `${name} canceled`, message: interruptionNote };
    }
    if (errorMessage) {
        return { title: `${name} stopped`, message: errorMessage };
    }
    return {
        title: summary.problems.length > 0 ? `${name} incomplete` : `${name} finished`,
        message: kind === 'restore' ? describeRestore(summary) : describeBackup(summary, directory),
    };
}
