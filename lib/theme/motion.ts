/** Reanimated skips its animations when the system's reduce-motion setting is on. */
export const TRANSITION_MS = 200;

/** Delays work, such as building a search index, until a screen has opened and painted. */
export const AFTER_TRANSITION_MS = 400;
