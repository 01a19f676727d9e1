export const SAMPLE_RATE = 24_000;

export type StftOptions = {
  maxHz: number;
  windowLength: number;
  /** A power of two, at least `windowLength`. */
  fftSize: number;
  framesPerSec: number;
};

/** `powers` has one value per frame. */
export type FrequencyBin = { frequencyHz: number; powers: Float32Array };

function reverseBits(value: number, bitCount: number): number {
  return parseInt([...value.toString(2).padStart(bitCount, '0')].reverse().join(''), 2);
}

/** Returns a radix-2 FFT that zero-pads its input. Each call overwrites the previous result. */
function createFft(size: number) {
  const reversedIndices = Uint32Array.from({ length: size }, (_, index) =>
    reverseBits(index, Math.log2(size)),
  );
  const angles = Float64Array.from({ length: size / 2 }, (_, index) => (-2 * Math.PI * index) / size);
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);
  const real = new Float64Array(size);
  const imaginary = new Float64Array(size);

  function applyButterfly(even: number, odd: number, angleIndex: number): void {
    const cosine = cosines[angleIndex] ?? 0;
    const sine = sines[angleIndex] ?? 0;
    const evenReal = real[even] ?? 0;
    const evenImaginary = imaginary[even] ?? 0;
    const rotatedReal = (real[odd] ?? 0) * cosine - (imaginary[odd] ?? 0) * sine;
    const rotatedImaginary = (real[odd] ?? 0) * sine + (imaginary[odd] ?? 0) * cosine;
    real[even] = evenReal + rotatedReal;
    imaginary[even] = evenImaginary + rotatedImaginary;
    real[odd] = evenReal - rotatedReal;
    imaginary[odd] = evenImaginary - rotatedImaginary;
  }

  return (input: Float32Array) => {
    real.fill(0);
    imaginary.fill(0);
    for (let index = 0; index < input.length; index++) real[reversedIndices[index] ?? 0] = input[index] ?? 0;
    for (let halfLength = 1; halfLength < size; halfLength *= 2) {
      const angleStep = size / (2 * halfLength);
      for (let start = 0; start < size; start += 2 * halfLength) {
        for (let offset = 0; offset < halfLength; offset++) {
          applyButterfly(start + offset, start + offset + halfLength, offset * angleStep);
        }
      }
    }
    return { real, imaginary };
  };
}

/** Short-time Fourier transform of `samples` at SAMPLE_RATE, with a Hann window centred on each frame. */
export function calculateStft(
  samples: Float32Array,
  { maxHz, windowLength, fftSize, framesPerSec }: StftOptions,
): FrequencyBin[] {
  const frameCount = Math.round((samples.length / SAMPLE_RATE) * framesPerSec);
  const binCount = Math.round((maxHz / SAMPLE_RATE) * fftSize);
  const bins = Array.from({ length: binCount }, (_, index) => ({
    frequencyHz: (index * SAMPLE_RATE) / fftSize,
    powers: new Float32Array(frameCount),
  }));
  const hannWindow = Float32Array.from(
    { length: windowLength },
    (_, index) => Math.sin((Math.PI * index) / windowLength) ** 2,
  );
  const transformFrame = createFft(fftSize);

  for (let frame = 0; frame < frameCount; frame++) {
    const start = Math.round(((frame + 0.5) * samples.length) / frameCount - windowLength / 2);
    const { real, imaginary } = transformFrame(
      hannWindow.map((weight, index) => weight * (samples[start + index] ?? 0)),
    );
    bins.forEach(({ powers }, index) => {
      powers[frame] = (real[index] ?? 0) ** 2 + (imaginary[index] ?? 0) ** 2;
    });
  }
  return bins;
}
