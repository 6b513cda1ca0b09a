import type { ReactElement } from 'react';

import { useNow } from '../../context/time';
import { SECOND_MS } from '../../domain/time/units';
import type { Playback } from '../../services/playback/playbackState';
import { AppText } from '../../ui/AppText';
import { describePlayback } from './soundText';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export function PlaybackStatusText({ playback }: { playback: Playback }): ReactElement {
  const now = useNow(REFRESH_INTERVAL_MS);
  return <AppText variant="hint">{describePlayback(playback, now)}</AppText>;
}
