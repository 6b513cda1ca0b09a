import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './units';

/** Formats `durationMs` as "45 s", "52 min", "3 h" or "1 h 48 min", rounding down. */
export function formatDuration(durationMs: number): string {
  if (durationMs < SECOND_MS) return '0 min';
  if (durationMs < MINUTE_MS) return `${Math.floor(durationMs / SECOND_MS)} s`;
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats `elapsedMs` as "1 h 48 min" or "3 days". Returns null under one minute. */
export function formatElapsed(elapsedMs: number): string | null {
  if (elapsedMs < MINUTE_MS) return null;
  return elapsedMs < 2 * DAY_MS
    ? formatDuration(elapsedMs)
    : `${Math.floor(elapsedMs / DAY_MS)} days`;
}

/** Formats `elapsedMs` as "just now", "1 h 48 min ago" or "3 days ago". */
export function formatTimeAgo(elapsedMs: number): string {
  const elapsed = formatElapsed(elapsedMs);
  return elapsed === null ? 'just now' : `${elapsed} ago`;
}

/** Splits `durationMs` into zero-padded hours, minutes and seconds. */
export function toTimerDigits(durationMs: number): string[] {
  const seconds = Math.floor(Math.max(durationMs, 0) / SECOND_MS);
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60].map((part) =>
    String(part).padStart(2, '0'),
  );
}

/** Formats `durationMs` as "08:10", or as "01:08:10" from one hour up. */
export function formatTimer(durationMs: number): string {
  return toTimerDigits(durationMs)
    .slice(durationMs < HOUR_MS ? 1 : 0)
    .join(':');
}
