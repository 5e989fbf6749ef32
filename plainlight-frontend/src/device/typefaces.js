export const typefaces = {};
