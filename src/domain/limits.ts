import { MS_PER_MINUTE } from './timeUnits';

/** Applies to a watch's name, maker, model and movement, and to a run's label. */
export const MAX_NAME_LENGTH = 60;

/** Applies to a watch's notes and to a measurement's note. */
export const MAX_NOTE_LENGTH = 500;

/** The largest absolute offset that a measurement can have. */
export const MAX_OFFSET_SEC = 3600;

/** The largest absolute value of a threshold or a tolerance limit. */
export const MAX_RATE_LIMIT_SEC_PER_DAY = 120;

/** A measurement that follows another within this time is probably a retake of it. */
export const RETAKE_WINDOW_MS = MS_PER_MINUTE;

/** Covers the error of two taps. */
export const TAP_ALLOWANCE_SEC = 2;

/** A watch that has not been measured for longer has almost certainly been set since. */
export const MAX_RUN_GAP_DAYS = 30;
