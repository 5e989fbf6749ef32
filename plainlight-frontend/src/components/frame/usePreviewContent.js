import map from 'lodash/map';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { describeEntry, loadContent } from '../../photos/export/exportContent';
import { chooseColorSpace } from '../../photos/export/renderFrame';

const PREVIEW_LONG_EDGE = 1400;

async function renderPreviewImage({ engine, decoder }, { photo, edit }, renderOptions) {
    const source = await decoder.openWorkingSource(photo, { edit });
    try {
        return await engine.renderImage(source, edit, renderOptions);
    } finally {
        source.dispose();
    }
}

/**
 * Renders `photoIds` at screen size, once, so that changing the frame or their order only redraws.
 * Returns `{content: {photoIds, photos, images, typesetter, colorSpace}}`, `{error}`, or neither while it loads.
 */
export function usePreviewContent(photoIds, { isUnedited }) {
    const services = useServices();
    const [result, setResult] = useState({});
    const selectionKey = [...photoIds].sort().join();

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        const sortedIds = selectionKey.split(',');
        const longEdge = Math.round(PREVIEW_LONG_EDGE / Math.sqrt(sortedIds.length));
        const cellsById = new Map();

        async function loadCells() {
            const { entries } = await loadContent(services, { photoIds: sortedIds, isUnedited });
            const colorSpace = services.DisplayP3View ? await chooseColorSpace(services.decoder, entries) : 'srgb';
            for (const entry of entries) {
                const renderEntry = () => renderPreviewImage(services, entry, { longEdge, colorSpace, signal });
                const image = await services.engine.enqueue(renderEntry, { priority: 'user' });
                cellsById.set(entry.photo.id, { image, photo: describeEntry(entry) });
            }
            return { cellsById, colorSpace, typesetter: await services.exporter.loadTypesetter() };
        }

        const loadPromise = loadCells()
            .catch((error) => ({ error }))
            .then((outcome) => !signal.aborted && setResult({ ...outcome, selectionKey }));
        return () => {
            controller.abort();
            setResult({});
            loadPromise.then(() => cellsById.forEach(({ image }) => image.dispose()));
        };
    }, [services, selectionKey, isUnedited]);

    return useMemo(() => {
        const { cellsById, typesetter, colorSpace, error } = result.selectionKey === selectionKey ? result : {};
        const cells = cellsById && photoIds.map((photoId) => cellsById.get(photoId));
        const [photos, images] = [map(cells, 'photo'), map(cells, 'image')];
        return { content: cells && { photoIds, photos, images, typesetter, colorSpace }, error };
    }, [result, selectionKey, photoIds]);
}
