import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Ear from 'lucide-react-native/icons/ear';
import EarOff from 'lucide-react-native/icons/ear-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';

import type { Tone } from '../../constants/tokens';
import type { MonitorStatus } from '../../domain/monitor/monitorState';

export interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

export const STATUS_APPEARANCES: Record<MonitorStatus['kind'], Appearance> = {
  starting: { icon: Ear, tone: 'muted' },
  listening: { icon: Ear, tone: 'sleep' },
  detected: { icon: Baby, tone: 'accent' },
  playing: { icon: Music, tone: 'accent' },
  cooldown: { icon: Hourglass, tone: 'play' },
  sound: { icon: MoonStar, tone: 'sleep' },
  paused: { icon: EarOff, tone: 'danger' },
  stopped: { icon: EarOff, tone: 'muted' },
};
