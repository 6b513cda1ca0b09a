import { COLORS } from '../../constants/tokens';
import type { SeriesId } from '../../domain/statistics/metrics';

/** Tokens with an alpha suffix: large areas at full strength would glare in a dark room. */
export const SERIES_COLORS: Record<SeriesId, string> = {
  sleep: `${COLORS.sleep}B3`,
  daySleep: `${COLORS.play}80`,
  bottle: `${COLORS.feed}B3`,
  nursing: `${COLORS.health}8C`,
  pumping: `${COLORS.feed}85`,
  wet: `${COLORS.diaper}A6`,
  dirty: `${COLORS.feed}85`,
  mixed: `${COLORS.health}B3`,
  dry: `${COLORS.sleep}8C`,
  unspecified: `${COLORS.ink}66`,
};
