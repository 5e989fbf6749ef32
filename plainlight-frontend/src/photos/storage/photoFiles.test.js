import { createMemoryFiles } from '../../../test/storage/createMemoryFiles';
import { removeUnreferencedFiles } from './photoFiles';

test('clean-up keeps the original of a record that names a missing one', async () => {
    const { files } = createMemoryFiles();
    await files.writeText('photos/id/original-cut.jpg', 'pixels');
    await removeUnreferencedFiles(files, { id: 'id', fileUri: 'photos/id/original.jpg', editPaths: [] });
    expect(await files.list('photos/id')).toEqual(['original-cut.jpg']);
});
