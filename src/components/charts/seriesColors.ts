import { COLORS } from '../../constants/tokens';
import type { SeriesId } from '../../domain/statistics/metrics';

/** Tokens with an alpha suffix: large areas at full strength would glare in a dark room. */
export const SERIES_COLORS: Record<SeriesId, string> = {
  sleep: `${COLORS.sleep}9E`,
  daySleep: `${COLORS.play}7A`,
  bottle: `${COLORS.feed}99`,
  nursing: `${COLORS.health}8C`,
  pumping: `${COLORS.feed}85`,
  wet: `${COLORS.diaper}99`,
  dirty: `${COLORS.feed}85`,
  mixed: `${COLORS.health}9E`,
  dry: `${COLORS.sleep}8C`,
  unspecified: `${COLORS.ink}66`,
};

/** Dimmer than the bars, because 30 rows of it fill much of the screen. */
export const RHYTHM_SLEEP_COLOR = `${COLORS.sleep}85`;
