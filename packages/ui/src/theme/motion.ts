/** Reanimated skips these animations when the system requests reduced motion. */
export const DURATION_MS = { short: 120, medium: 200, long: 250 };
