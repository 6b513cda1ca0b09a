import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bath from 'lucide-react-native/icons/bath';
import Cookie from 'lucide-react-native/icons/cookie';
import Droplets from 'lucide-react-native/icons/droplets';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Heart from 'lucide-react-native/icons/heart';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Soup from 'lucide-react-native/icons/soup';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactElement } from 'react';

import type { Tone } from '../../constants/tokens';
import type { EventKind } from '../../domain/events/eventKinds';
import { Badge } from '../../ui/Badge';

const APPEARANCES: Record<EventKind, { icon: LucideIcon; tone: Tone }> = {
  nursing: { icon: Heart, tone: 'feed' },
  formula: { icon: Milk, tone: 'feed' },
  pumpedMilk: { icon: GlassWater, tone: 'feed' },
  sleep: { icon: Moon, tone: 'sleep' },
  diaper: { icon: Baby, tone: 'diaper' },
  medication: { icon: Pill, tone: 'health' },
  pumping: { icon: Droplets, tone: 'feed' },
  weaning: { icon: Soup, tone: 'feed' },
  snack: { icon: Cookie, tone: 'feed' },
  tummyTime: { icon: Turtle, tone: 'play' },
  play: { icon: ToyBrick, tone: 'play' },
  bath: { icon: Bath, tone: 'play' },
  development: { icon: Sprout, tone: 'health' },
  doctor: { icon: Stethoscope, tone: 'health' },
  memo: { icon: NotebookPen, tone: 'muted' },
};

export function EventBadge({ kind, size }: { kind: EventKind; size?: number }): ReactElement {
  return <Badge {...APPEARANCES[kind]} size={size} />;
}
