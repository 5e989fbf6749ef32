export const systemLibrary = {};
