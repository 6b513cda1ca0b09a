import { convertMidiToHz, parseScore } from '../music/notation';

test('pitch names become MIDI numbers', () => {
  const { melody } = parseScore('C4 F#4 Bb5 | - . .');
  expect(melody.map((note) => note.midiNumber)).toEqual([60, 66, 82]);
});

test('a hold extends a note across a bar line until a rest', () => {
  const { melody } = parseScore(`
    - A4 | - .
    . -  | - .
  `);
  expect(melody).toEqual([{ midiNumber: 69, startStep: 1, stepCount: 2 }]);
});

test('a short bar is reported by its number', () => {
  expect(() => parseScore('C4 . | C3 .\nC4 | C3 .')).toThrow('Invalid bar 2');
});

test('an unknown pitch is reported by its name', () => {
  expect(() => parseScore('H4 | C3')).toThrow('Invalid pitch "H4"');
});

test('middle C is 261.63 Hz', () => {
  expect(convertMidiToHz(60)).toBeCloseTo(261.63, 2);
});
