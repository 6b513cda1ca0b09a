import { createFft } from '../fft';
import { createRandom } from '../random';

const SIZE = 32;

test('equals the definition of the discrete Fourier transform', () => {
  const signal = Float64Array.from({ length: SIZE }, createRandom(1));
  const computeCorrelation = (wave: (angle: number) => number, bin: number) =>
    signal.reduce(
      (sum, value, index) => sum + value * wave((-2 * Math.PI * bin * index) / SIZE),
      0,
    );
  const real = signal.slice();
  const imaginary = new Float64Array(SIZE);

  createFft(SIZE)(real, imaginary);

  for (let bin = 0; bin < SIZE; bin++) {
    expect(real[bin]).toBeCloseTo(computeCorrelation(Math.cos, bin), 10);
    expect(imaginary[bin]).toBeCloseTo(computeCorrelation(Math.sin, bin), 10);
  }
});

test('rejects a size that is not a power of two', () => {
  expect(() => createFft(48)).toThrow('received 48');
});
