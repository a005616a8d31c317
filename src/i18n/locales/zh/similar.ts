import type { similar as english } from '../en/similar';

export const similar: typeof english = {};
