async function renderPhoto({ engine, decoder }, { photo, edit }, options) {
    const source = await decoder.openFullSource(photo);
    try {
        const { colorSpace } = source;
        const encoded = await engine.renderEncoded(source, edit, { ...options, colorSpace });
        return { ...encoded, colorSpace };
    } finally {
        source.dispose();
    }
}

/** Renders `entries`, a list of `{photo, edit}`, into one JPEG or PNG with its metadata: `{bytes, width, height}`. */
export async function renderExport(services, { entries }, options, { signal, onProgress } = {}) {
    const { format, quality } = options;
    const renderOptions = { format, quality, longEdge: options.longEdge ?? undefined, signal, onProgress };
    return services.engine.enqueue(() => renderPhoto(services, entries[0], renderOptions), {
        priority: 'user',
        signal,
    });
}
