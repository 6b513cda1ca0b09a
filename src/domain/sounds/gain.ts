import { clampValue } from '../math/clamp';
import { SECOND_MS } from '../time/units';
import { convertDbToGain } from '../math/decibels';

const VOLUME_RANGE_DB = 30;
const MAX_END_FADE_MS = 30 * SECOND_MS;
const MAX_END_FADE_FRACTION = 0.1;

/**
 * Maps a slider position from 0 to 1 to an amplitude gain. Equal distances are equal steps in
 * decibels. Position 0 is not mute, so the cry monitor's lullaby can never be silent.
 */
export function getVolumeGain(volume: number): number {
  return convertDbToGain((volume - 1) * VOLUME_RANGE_DB);
}

/** Maps the linear `progress` of a fade, 0 (silent) to 1, to a gain that eases at both ends. */
export function getFadeGain(progress: number): number {
  return Math.sin((clampValue(progress, 0, 1) * Math.PI) / 2) ** 2;
}

/** Returns the length of the slow fade that ends a timed playback of `durationMs`. */
export function getEndFadeMs(durationMs: number): number {
  return Math.min(durationMs * MAX_END_FADE_FRACTION, MAX_END_FADE_MS);
}
