/** Limits on stored events. `firestore.rules` states the same values. */
export const EVENT_LIMITS = {
  minInstant: Date.UTC(2000, 0, 1),
  maxInstant: Date.UTC(2100, 0, 1),
  /** Bounds how far before a time range the start of an overlapping event can be. */
  maxSpanDays: 7,
  maxPauseCount: 100,
  minAmountMl: 1,
  maxAmountMl: 500,
  maxMedicineNameLength: 60,
  maxDoseLength: 40,
  maxNoteLength: 500,
} as const;
