export const CREATE_GROUPS = ``;
