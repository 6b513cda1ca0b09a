import { HARP } from '../music/instruments';
import type { Lullaby } from '../music/lullaby';
import { parseScore } from '../music/notation';

/** The traditional Welsh air "Ar Hyd y Nos". C major, 4/4. */
export const ALL_THROUGH_THE_NIGHT: Lullaby = {
  instrument: HARP,
  room: { reverbTimeSec: 2.3, wetDb: -10 },
  pedalSteps: 4,
  accompanimentGain: 0.4,
  score: parseScore(`
    -  . .  .  .  . .  .  | C3 G3 C4 E4 G4 E4 C4 G3
    C5 . .  B4 A4 . C5 .  | C3 G3 E4 .  F3 C4 F4 C4
    D5 . .  C5 B4 . G4 .  | D3 A3 F4 .  G3 D4 B3 D4
    A4 . .  .  B4 . .  B4 | F3 A3 C4 F4 G3 D4 F4 .
    C5 . .  .  .  . .  .  | C3 G3 C4 E4 G4 E4 C4 G3
    C5 . .  B4 A4 . C5 .  | A3 C4 E4 .  F3 C4 F4 C4
    D5 . .  C5 B4 . G4 .  | D3 A3 F#4 . G3 D4 B3 D4
    A4 . .  .  B4 . .  B4 | F3 A3 C4 F4 G3 D4 F4 .
    C5 . .  .  .  . .  .  | C3 G3 C4 E4 G3 C4 E4 G4
    F5 . E5 .  F5 . G5 .  | F3 C4 A4 C4 F4 A4 C4 A4
    A5 . .  G5 F5 . E5 .  | F3 C4 A4 .  D4 A4 A3 A4
    F5 . E5 .  D5 . C5 .  | D3 A3 A4 F4 F3 A3 F4 A3
    E5 . .  D5 C5 . B4 .  | G3 C4 G4 .  G3 D4 G4 F4
    C5 . .  B4 A4 . C5 .  | C3 G3 E4 .  F3 C4 F4 C4
    D5 . .  C5 B4 . G4 .  | D3 A3 F4 .  G3 D4 B3 D4
    A4 . .  .  B4 . .  B4 | F3 A3 C4 F4 G3 D4 F4 .
    C5 . .  .  .  . .  .  | C3 G3 E4 G4 F3 C4 A4 F4
  `),
};
