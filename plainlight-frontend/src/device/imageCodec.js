export const imageCodec = {};
