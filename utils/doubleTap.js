/** A tap sooner than this after the previous one is the second of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 600;
