export const culling = {};
