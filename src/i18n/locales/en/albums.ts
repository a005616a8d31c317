export const albums = {};
