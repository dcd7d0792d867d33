/** Reanimated skips its animations when the system's reduce-motion setting is on. */
export const TRANSITION_MS = 200;
