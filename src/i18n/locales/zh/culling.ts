import type { culling as english } from '../en/culling';

export const culling: typeof english = {};
