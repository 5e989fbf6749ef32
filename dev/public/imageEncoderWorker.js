// Collects tiles and encodes them. On the main thread, a browser would encode only during idle periods.
let context;

async function handleMessage({ size, tile, encodeOptions }) {
    if (size) {
        // `willReadFrequently` keeps the bitmap in main memory, where no texture size limit applies.
        context = new OffscreenCanvas(size.width, size.height).getContext('2d', {
            alpha: false,
            willReadFrequently: true,
        });
    } else if (tile) {
        const { buffer, x, y, width, height } = tile;
        context.putImageData(new ImageData(new Uint8ClampedArray(buffer), width, height), x, y);
    } else {
        const blob = await context.canvas.convertToBlob(encodeOptions);
        // Frees the bitmap.
        context.canvas.width = 0;
        const buffer = await blob.arrayBuffer();
        self.postMessage({ buffer }, [buffer]);
    }
}

self.onmessage = ({ data }) => handleMessage(data).catch((error) => self.postMessage({ error: error.message }));
