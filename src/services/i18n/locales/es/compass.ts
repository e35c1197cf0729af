import type { compass as english } from '../en/compass';

export const compass: typeof english = {};
