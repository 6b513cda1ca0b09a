export const SENSITIVITIES = ['low', 'medium', 'high'] as const;

export type Sensitivity = (typeof SENSITIVITIES)[number];

/** How far above the baseline a frame must be to count as loud. */
export const LOUDNESS_MARGIN_DB: Record<Sensitivity, number> = { low: 20, medium: 15, high: 10 };

/** The recogniser's log-odds from which a window counts as crying, chosen on the tuning split. */
export const MINIMUM_CRY_SCORE: Record<Sensitivity, number> = { low: 3, medium: 2, high: 1 };

/** The loud frames in a window from which the recogniser is asked. */
export const RECOGNISER_LOUD_FRAME_COUNT = 8;
