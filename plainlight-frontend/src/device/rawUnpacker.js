import { unpackBlock } from '../photos/decoding/dng/unpackBlock';
import { runInBackground } from './runInBackground';

/** Unpacks the blocks of a DNG side by side, off the JavaScript thread. */
export const rawUnpacker = {
    unpackBlock: (request) => runInBackground(unpackBlock, request),
};
