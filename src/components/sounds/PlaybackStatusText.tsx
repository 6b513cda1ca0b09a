import type { ReactElement } from 'react';

import { useNow } from '../../context/time';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import type { Playback } from '../../services/playback/playbackState';
import { AppText } from '../../ui/AppText';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export function usePlaybackStatusText({ status, endsAt }: Playback): string {
  const now = useNow(REFRESH_INTERVAL_MS);
  if (status === 'paused') return 'Paused';
  if (status === 'loading') return 'Starting…';
  if (endsAt === null) return 'Plays until you stop it';
  return `Fades out in ${Math.max(Math.ceil((endsAt - now) / MINUTE_MS), 1)} min`;
}

export function PlaybackStatusText({ playback }: { playback: Playback }): ReactElement {
  return <AppText variant="hint">{usePlaybackStatusText(playback)}</AppText>;
}
