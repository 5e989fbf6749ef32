export const shareSheet = {};
