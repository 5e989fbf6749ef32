export const cameras = [];
