import { unpackBlock } from 'plainlight-frontend/src/photos/decoding/dng/unpackBlock';

self.onmessage = ({ data: request }) => {
    try {
        const buffer = unpackBlock(request);
        self.postMessage({ buffer }, [buffer]);
    } catch (error) {
        self.postMessage({ error });
    }
};
