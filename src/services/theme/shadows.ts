/** The `boxShadow` of a toast, in both themes. */
export const FLOATING_SHADOW = '0 6px 24px rgba(0, 0, 0, 0.35)';
