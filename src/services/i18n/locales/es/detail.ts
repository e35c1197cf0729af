import type { detail as english } from '../en/detail';

export const detail: typeof english = {};
