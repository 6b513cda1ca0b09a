import { SOFT_PIANO } from '../music/instruments';
import type { Lullaby } from '../music/lullaby';
import { parseScore } from '../music/notation';

/** Written for Hushwren. F major, 3/4, in three parts; the middle one is a sequence of falling thirds. */
export const WREN_SONG: Lullaby = {
  instrument: SOFT_PIANO,
  room: { reverbTimeSec: 2.1, wetDb: -10 },
  pedalSteps: 6,
  accompanimentGain: 0.4,
  score: parseScore(`
    -   .  .   .  .   .  | F3  C4  G4  A4  F4  C4
    A4  .  C5  .  F5  .  | F3  C4  F4  .   C4  .
    E5  .  .   D5 C5  .  | A3  E4  A4  .   E4  .
    D5  .  F5  .  D5  .  | Bb3 F4  Bb4 .   F4  .
    C5  .  .   .  A4  .  | F3  C4  F4  G4  F4  C4
    Bb4 .  D5  .  G5  .  | G3  D4  G4  .   D4  .
    F5  .  .   E5 D5  .  | D3  A3  F4  .   A4  .
    D5  .  C5  .  Bb4 .  | Bb3 D4  F4  .   D4  .
    C5  .  .   .  .   .  | C3  G3  E4  G4  E4  C4
    A5  .  F5  .  .   G5 | D3  A3  D4  F4  A4  .
    A5  G5 E5  .  .   .  | A3  .   E4  A4  C5  A4
    F5  .  D5  .  .   E5 | Bb2 F3  D4  F4  Bb4 .
    F5  E5 C5  .  .   .  | F3  .   C4  F4  A4  F4
    D5  .  Bb4 .  .   C5 | G3  Bb3 D4  G4  D4  .
    D5  .  F5  .  A5  .  | D3  A3  F4  .   A4  .
    G5  .  .   .  F5  .  | Bb3 D4  G4  Bb4 G4  D4
    E5  .  .   .  .   .  | C4  G4  Bb4 G4  E4  C4
    A4  .  C5  .  F5  .  | F3  C4  F4  .   C4  .
    E5  .  .   D5 C5  .  | A3  E4  A4  .   E4  .
    D5  .  F5  .  D5  .  | Bb3 F4  Bb4 .   F4  .
    C5  .  .   .  A4  .  | A3  C4  F4  G4  F4  C4
    Bb4 .  D5  .  G5  .  | G3  D4  G4  .   D4  .
    F5  .  .   C5 A4  .  | C3  A3  F4  .   C4  .
    Bb4 .  A4  .  G4  .  | C3  G3  C4  .   E4  Bb3
    F4  .  .   .  .   .  | F3  A3  C4  A4  F4  C4
  `),
};
