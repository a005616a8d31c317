import type { pending as english } from '../en/pending';

export const pending: typeof english = {};
