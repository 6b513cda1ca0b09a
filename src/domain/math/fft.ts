/** Replaces a complex signal by its discrete Fourier transform, in place and unscaled. */
type Fft = (real: Float64Array, imaginary: Float64Array) => void;

/**
 * Returns a radix-2 transform for arrays of length `size`. For the inverse transform, swap the
 * two arguments and divide the result by `size`.
 */
export function createFft(size: number): Fft {
  if (!Number.isInteger(Math.log2(size))) {
    throw new RangeError(`FFT size must be a power of two, received ${size}`);
  }
  const angles = Float64Array.from(
    { length: size / 2 },
    (_, index) => (-2 * Math.PI * index) / size,
  );
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);
  const swapPairs = listBitReversalPairs(size);

  return (real, imaginary) => {
    swapElements(real, swapPairs);
    swapElements(imaginary, swapPairs);
    for (let halfSpan = 1; halfSpan < size; halfSpan *= 2) {
      const span = 2 * halfSpan;
      for (let offset = 0; offset < halfSpan; offset++) {
        const cosine = cosines[offset * (size / span)];
        const sine = sines[offset * (size / span)];
        for (let even = offset; even < size; even += span) {
          const odd = even + halfSpan;
          const oddReal = real[odd];
          const oddImaginary = imaginary[odd];
          const evenReal = real[even];
          const evenImaginary = imaginary[even];
          const rotatedReal = oddReal * cosine - oddImaginary * sine;
          const rotatedImaginary = oddReal * sine + oddImaginary * cosine;
          real[odd] = evenReal - rotatedReal;
          imaginary[odd] = evenImaginary - rotatedImaginary;
          real[even] = evenReal + rotatedReal;
          imaginary[even] = evenImaginary + rotatedImaginary;
        }
      }
    }
  };
}

/** Returns a flat list of the index pairs whose binary digits mirror each other. */
function listBitReversalPairs(size: number): number[] {
  const reversed = new Uint32Array(size);
  const pairs: number[] = [];
  for (let index = 1; index < size; index++) {
    reversed[index] = (reversed[index >> 1] >> 1) | (index & 1 ? size >> 1 : 0);
    if (index < reversed[index]) pairs.push(index, reversed[index]);
  }
  return pairs;
}

function swapElements(values: Float64Array, pairs: readonly number[]): void {
  for (let index = 0; index < pairs.length; index += 2) {
    const first = pairs[index];
    const second = pairs[index + 1];
    const firstValue = values[first];
    values[first] = values[second];
    values[second] = firstValue;
  }
}
