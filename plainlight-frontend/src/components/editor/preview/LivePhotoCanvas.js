import { DEFAULT_PARAMS } from 'plainlight-params';
import { useLayoutEffect, useMemo, useRef } from 'react';
import PhotoCanvas from '../../PhotoCanvas';
import { useEditor } from '../useEditor';

/** A PhotoCanvas that follows the live edit. While `isComparing`, it shows the original under the same crop. */
export default function LivePhotoCanvas({ isComparing, ...canvasProps }) {
    const { edit, liveEdit } = useEditor();
    const canvasRef = useRef(null);
    const originalEdit = useMemo(() => ({ ...edit, params: DEFAULT_PARAMS }), [edit]);

    useLayoutEffect(
        () => (isComparing ? undefined : liveEdit.subscribe((nextEdit) => canvasRef.current.draw(nextEdit))),
        [isComparing, liveEdit],
    );

    return <PhotoCanvas ref={canvasRef} edit={isComparing ? originalEdit : liveEdit.getEdit()} {...canvasProps} />;
}
