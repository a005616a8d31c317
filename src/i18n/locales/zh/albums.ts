import type { albums as english } from '../en/albums';

export const albums: typeof english = {};
