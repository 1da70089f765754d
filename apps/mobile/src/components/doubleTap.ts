/** A tap this soon after the previous one is the second half of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 450;
