import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { getOutputSize } from '../../edits/geometry';
import { useServices } from '../../hooks/useServices';
import { isAbortError } from '../../utilities/abort';
import PhotoCanvas from '../PhotoCanvas';

function getCenterSquareView(source, edit, edge) {
    const { width, height } = getOutputSize(source, edit);
    const w = Math.min(1, height / width);
    const h = Math.min(1, width / height);
    return { width: edge, height: edge, region: { x: (1 - w) / 2, y: (1 - h) / 2, w, h } };
}

/**
 * Draws the center of `edit` of `source` in a square of `edge` points. The thumbnails of a row need the same maps, so
 * they build them in the engine's queue, one after the other.
 */
export default function EditThumbnail({ source, edit, edge }) {
    const { engine } = useServices();
    const [preparedEdit, setPreparedEdit] = useState(null);

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        const options = { ...getCenterSquareView(source, edit, edge), pixelRatio: PixelRatio.get(), signal };
        engine
            .enqueue(() => engine.preparePreview(source, edit, options), { priority: 'user', signal })
            .then(() => setPreparedEdit(edit))
            .catch((error) => {
                if (!isAbortError(error)) {
                    setPreparedEdit(null);
                }
            });
        return () => controller.abort();
    }, [edge, edit, engine, source]);

    return (
        preparedEdit && (
            <PhotoCanvas source={source} edit={preparedEdit} {...getCenterSquareView(source, preparedEdit, edge)} />
        )
    );
}
