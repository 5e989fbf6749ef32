import { useLayoutEffect, useMemo, useRef } from 'react';
import { getComparisonEdit } from '../../../edits/edit';
import PhotoCanvas from '../../PhotoCanvas';
import { useEditor } from '../useEditor';

/** A PhotoCanvas that follows the live edit. While `isComparing`, it shows the original under the same crop. */
export default function LivePhotoCanvas({ isComparing, ...canvasProps }) {
    const { photo, edit, liveEdit } = useEditor();
    const canvasRef = useRef(null);
    const originalEdit = useMemo(() => getComparisonEdit(edit, photo), [edit, photo]);

    useLayoutEffect(
        () => (isComparing ? undefined : liveEdit.subscribe((nextEdit) => canvasRef.current.draw(nextEdit))),
        [isComparing, liveEdit],
    );

    return (
        <PhotoCanvas
            ref={canvasRef}
            followsSliders
            edit={isComparing ? originalEdit : liveEdit.getEdit()}
            {...canvasProps}
        />
    );
}
