import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { describeEntry } from '../../photos/export/describeEntry';
import { loadEntry } from '../../photos/export/loadContent';

const PREVIEW_LONG_EDGE = 1400;

async function renderPreviewImage({ engine, decoder }, { photo, edit }, renderOptions) {
    const source = await decoder.openWorkingSource(photo);
    try {
        return await engine.renderImage(source, edit, renderOptions);
    } finally {
        source.dispose();
    }
}

/**
 * Renders the saved edits of `photoIds` at screen size, once, so that changing the frame only redraws.
 * Returns `{content: {photos, images, typesetter}}`, `{error}`, or neither while loadPromise.
 */
export function usePreviewContent(photoIds) {
    const services = useServices();
    const [result, setResult] = useState({});

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        const renderOptions = { longEdge: Math.round(PREVIEW_LONG_EDGE / Math.sqrt(photoIds.length)), signal };
        const images = [];

        async function loadContent() {
            const entries = await Promise.all(photoIds.map((photoId) => loadEntry(services.library, photoId)));
            for (const entry of entries) {
                const renderEntry = () => renderPreviewImage(services, entry, renderOptions);
                images.push(await services.engine.enqueue(renderEntry, { priority: 'user' }));
            }
            return { photos: entries.map(describeEntry), images, typesetter: await services.exporter.loadTypesetter() };
        }

        const loadPromise = loadContent()
            .then(
                (content) => ({ content }),
                (error) => ({ error }),
            )
            .then((outcome) => !signal.aborted && setResult({ ...outcome, photoIds }));
        return () => {
            controller.abort();
            loadPromise.then(() => images.forEach((image) => image.dispose()));
        };
    }, [services, photoIds]);

    return result.photoIds === photoIds ? result : {};
}
