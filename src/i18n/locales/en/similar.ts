export const similar = {};
