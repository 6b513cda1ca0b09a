import type { FrameVerdict } from '../cry/cryDetector';
import type { PauseReason } from './monitorSession';
import { COOLDOWN_MS, type MonitorStatus } from './monitorState';

interface StatusText {
  title: string;
  detail: string;
}

export const VERDICT_LABELS: Record<FrameVerdict, string> = {
  quiet: 'The room is quiet',
  loud: 'Hearing a sound',
  notCrying: 'Loud, but not crying',
  crying: 'That sounds like crying',
};

const PAUSE_DETAILS: Record<PauseReason, string> = {
  background: 'Not listening. Open Hushwren and leave the screen on.',
  permission: 'Not listening. Microphone access was turned off.',
  recorder: 'Not listening while the voice recorder is open.',
  interruption: 'Not listening. A call or another app interrupted the sound.',
  noInput: 'Not listening. A call or another app may have the microphone. Trying again…',
};

/** The wording shared by the screen, the bar on other tabs and the notification. */
export function describeStatus(
  status: MonitorStatus,
  formatTime: (instant: number) => string,
): StatusText {
  switch (status.kind) {
    case 'starting':
      return { title: 'Starting', detail: 'Turning on the microphone' };
    case 'listening':
      return { title: 'Listening', detail: 'A lullaby starts if your baby cries' };
    case 'detected':
      return { title: 'Crying detected', detail: 'Starting the lullaby' };
    case 'playing':
      return {
        title: 'Playing',
        detail: `${status.title} · not listening until ${formatTime(status.endsAt + COOLDOWN_MS)}`,
      };
    case 'cooldown':
      return { title: 'Cooldown', detail: `Listens again at ${formatTime(status.endsAt)}` };
    case 'sound':
      return {
        title: 'Not listening',
        detail:
          status.endsAt === null
            ? `${status.title} is playing. Listens when you stop it.`
            : `${status.title} is playing. Listens from ${formatTime(status.endsAt)}.`,
      };
    case 'paused':
      return { title: 'Paused', detail: PAUSE_DETAILS[status.reason] };
    case 'stopped':
      return { title: 'Stopped', detail: 'Not listening' };
  }
}
