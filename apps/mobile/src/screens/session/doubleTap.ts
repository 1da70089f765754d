/** A tap on a chip this soon after it was logged is the second half of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 450;
