export const locationProvider = {};
