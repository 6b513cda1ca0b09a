import { addEvent, createSilence } from '../dsp/loop';
import { sampleUniform, type Random } from '../dsp/noise';
import { applyReverb, type Room } from '../dsp/reverb';
import { renderNote, type Instrument } from './instruments';
import { convertMidiToHz } from './notation';
import { scheduleNotes, type Arrangement } from './phrasing';
import { convertDbToGain } from '../../../src/domain/math/decibels';

export interface Lullaby extends Arrangement {
  instrument: Instrument;
  room: Room;
}

/** Small random deviations keep repeated notes from sounding identical. */
const TIMING_JITTER_SEC = 0.008;
const LEVEL_JITTER_DB = 0.6;

/** Starts all notes of one pitch in phase, so that a repeated note cannot cancel its predecessor. */
function alignToPeriod(timeSec: number, frequencyHz: number): number {
  return Math.round(timeSec * frequencyHz) / frequencyHz;
}

export function renderLullaby(lullaby: Lullaby, durationSec: number, random: Random): Float32Array {
  const { melody, accompaniment } = scheduleNotes(lullaby, durationSec);
  const loop = createSilence(durationSec);
  for (const note of [...melody, ...accompaniment]) {
    const jitterSec = sampleUniform(random, -TIMING_JITTER_SEC, TIMING_JITTER_SEC);
    const jitterDb = sampleUniform(random, -LEVEL_JITTER_DB, LEVEL_JITTER_DB);
    const startSec = alignToPeriod(note.startSec + jitterSec, convertMidiToHz(note.midiNumber));
    const gain = note.velocity * convertDbToGain(jitterDb);
    addEvent(loop, renderNote(lullaby.instrument, note, random), startSec, gain);
  }
  return applyReverb(loop, lullaby.room);
}
