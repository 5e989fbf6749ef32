export const files = {};
export const cacheFiles = {};
export const externalFiles = {};
