import { MUSIC_BOX } from '../music/instruments';
import type { Lullaby } from '../music/lullaby';
import { parseScore } from '../music/notation';

/** Johannes Brahms, Wiegenlied, Op. 49 No. 4 (1868). E flat major, 3/4. */
export const CRADLE_SONG: Lullaby = {
  instrument: MUSIC_BOX,
  room: { reverbTimeSec: 1.8, wetDb: -12 },
  pedalSteps: 6,
  accompanimentGain: 0.42,
  score: parseScore(`
    -   .   .   .   G5  G5  | Eb4 Bb4 Eb5 Bb4 G4  .
    Bb5 .   .   G5  G5  .   | Eb4 .   Bb4 .   Eb5 .
    Bb5 .   .   .   G5  Bb5 | Eb4 G4  Bb4 Eb5 Bb4 .
    Eb6 .   D6  .   .   C6  | Eb4 .   Bb4 .   G4  .
    C6  .   Bb5 .   F5  G5  | Bb3 .   D5  .   Ab4 .
    Ab5 .   F5  .   F5  G5  | F4  .   Bb4 .   D5  .
    Ab5 .   .   .   F5  Ab5 | Bb3 F4  Bb4 D5  Bb4 .
    D6  C6  Bb5 .   D6  .   | Bb3 .   Ab4 .   F4  .
    Eb6 .   .   .   Eb5 Eb5 | Eb4 G4  Bb4 G4  .   .
    Eb6 .   .   .   C6  Ab5 | Ab3 Eb4 Ab4 C5  Eb5 .
    Bb5 .   .   .   G5  Eb5 | Eb4 G4  Bb4 Eb5 Bb4 .
    Ab5 .   Bb5 .   C6  .   | Bb3 .   D5  .   Ab4 .
    Bb5 .   .   .   Eb5 Eb5 | Eb4 G4  Bb4 G4  .   .
    Eb6 .   .   .   C6  Ab5 | Ab3 Eb4 Ab4 C5  Eb5 .
    Bb5 .   .   .   G5  Eb5 | Eb4 G4  Bb4 Eb5 Bb4 .
    Ab5 .   G5  .   F5  .   | Bb3 .   Bb4 .   Ab4 .
    Eb5 .   .   .   .   .   | Eb4 G4  Bb4 G5  Bb4 G4
  `),
};
