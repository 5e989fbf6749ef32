export const imageEncoder = {};
