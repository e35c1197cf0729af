import type { forecast as english } from '../en/forecast';

export const forecast: typeof english = {};
