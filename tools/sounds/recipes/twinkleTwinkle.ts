import { CELESTA } from '../music/instruments';
import type { Lullaby } from '../music/lullaby';
import { parseScore } from '../music/notation';

/** Twinkle, Twinkle, Little Star: the French air "Ah! vous dirai-je, maman". D major, 4/4. */
export const TWINKLE_TWINKLE: Lullaby = {
  instrument: CELESTA,
  room: { reverbTimeSec: 2.4, wetDb: -10 },
  pedalSteps: 4,
  accompanimentGain: 0.4,
  score: parseScore(`
    -   . .   . .   . .   . | D4  F#4 A4  D5  A3  E4  A4  E4
    D5  . D5  . A5  . A5  . | D4  A4  F#4 A4  D4  A4  F#4 A4
    B5  . B5  . A5  . .   . | D4  B4  G4  B4  D4  F#4 A4  D5
    G5  . G5  . F#5 . F#5 . | E4  B4  G4  B4  D4  A4  F#4 A4
    E5  . E5  . D5  . .   . | A3  E4  G4  A4  D4  F#4 A4  F#4
    A5  . A5  . G5  . G5  . | F#4 A4  D5  A4  E4  G4  B4  G4
    F#5 . F#5 . E5  . .   . | D4  A4  D5  A4  A3  E4  A4  C#5
    A5  . A5  . G5  . G5  . | F#4 A4  D5  A4  G4  B4  D5  B4
    F#5 . F#5 . E5  . .   . | B3  F#4 B4  D5  A3  E4  C#5 G4
    D5  . D5  . A5  . A5  . | D4  A4  F#4 A4  F#4 A4  D5  A4
    B5  . B5  . A5  . .   . | G4  B4  D5  B4  F#4 A4  D5  A4
    G5  . G5  . F#5 . F#5 . | E4  B4  G4  B4  B3  F#4 B4  F#4
    E5  . E5  . D5  . .   . | A3  E4  G4  A4  D4  F#4 A4  F#4
  `),
};
