/** Reanimated skips these animations when the system asks for reduced motion. */
export const DURATION_MS = { fade: 180, pulse: 900, discTurn: 1800 } as const;
