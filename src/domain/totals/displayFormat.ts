import type { Preferences } from '../preferences/preferences';
import type { DateFormatter } from '../time/dateFormatter';

/** The user's locale and units. */
export type DisplayFormat = DateFormatter & Pick<Preferences, 'volumeUnit' | 'growthSystem'>;

export type OptionalText = string | null | false;

/** Joins the entries of `parts` that are present: "120 ml · 15 min". */
export function joinDetails(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}
