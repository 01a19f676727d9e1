import { SAMPLE_RATE_HZ, scaleSignal, type Signal } from './signal';

type ComplexArray = { real: Float64Array; imaginary: Float64Array };

/** Zero padding that keeps the ringing of a filter from wrapping around the FFT frame. */
const RINGING_SAMPLE_COUNT = 1024;

/** Radix-2 Stockham FFT. The length of `input` must be a power of 2. */
function calculateFft(input: ComplexArray): ComplexArray {
  const size = input.real.length;
  const halfSize = size / 2;
  let source = { real: input.real.slice(), imaginary: input.imaginary.slice() };
  let target = { real: new Float64Array(size), imaginary: new Float64Array(size) };
  for (let stride = 1; stride < size; stride *= 2) {
    for (let offset = 0; offset < halfSize; offset += stride) {
      const cosine = Math.cos((Math.PI * offset) / halfSize);
      const sine = -Math.sin((Math.PI * offset) / halfSize);
      for (let index = offset; index < offset + stride; index++) {
        const lowerReal = source.real[index] ?? 0;
        const lowerImaginary = source.imaginary[index] ?? 0;
        const upperReal = source.real[index + halfSize] ?? 0;
        const upperImaginary = source.imaginary[index + halfSize] ?? 0;
        const realDifference = lowerReal - upperReal;
        const imaginaryDifference = lowerImaginary - upperImaginary;
        target.real[index + offset] = lowerReal + upperReal;
        target.imaginary[index + offset] = lowerImaginary + upperImaginary;
        target.real[index + offset + stride] = realDifference * cosine - imaginaryDifference * sine;
        target.imaginary[index + offset + stride] = realDifference * sine + imaginaryDifference * cosine;
      }
    }
    [source, target] = [target, source];
  }
  return source;
}

/** Zero-pads `signal` to the next power of 2 from `minimumSize` and returns its spectrum. */
function convertToSpectrum(signal: Signal, minimumSize: number): ComplexArray {
  const size = 2 ** Math.ceil(Math.log2(minimumSize));
  const real = new Float64Array(size);
  real.set(signal);
  return calculateFft({ real, imaginary: new Float64Array(size) });
}

function convertToSignal({ real, imaginary }: ComplexArray, sampleCount: number): Signal {
  // Swapping the real and imaginary parts before and after an FFT inverts it.
  const samples = calculateFft({ real: imaginary, imaginary: real }).imaginary;
  return scaleSignal(samples.subarray(0, sampleCount), 1 / samples.length);
}

/** Applies a zero-phase filter whose linear gain is `getGain(frequencyHz)`. */
export function filterSignal(signal: Signal, getGain: (frequencyHz: number) => number): Signal {
  const spectrum = convertToSpectrum(signal, signal.length + RINGING_SAMPLE_COUNT);
  const size = spectrum.real.length;
  const gains = new Float64Array(size / 2 + 1).map((_, bin) => getGain((bin * SAMPLE_RATE_HZ) / size));
  const scaleBins = (bins: Float64Array) =>
    bins.map((value, bin) => value * (gains[Math.min(bin, size - bin)] ?? 0));
  return convertToSignal(
    { real: scaleBins(spectrum.real), imaginary: scaleBins(spectrum.imaginary) },
    signal.length,
  );
}

/** Returns the convolution with `impulseResponse`, truncated to the length of `signal`. */
export function convolveSignal(signal: Signal, impulseResponse: Signal): Signal {
  const minimumSize = signal.length + impulseResponse.length;
  const spectrum = convertToSpectrum(signal, minimumSize);
  const response = convertToSpectrum(impulseResponse, minimumSize);
  spectrum.real.forEach((real, bin) => {
    const imaginary = spectrum.imaginary[bin] ?? 0;
    const responseReal = response.real[bin] ?? 0;
    const responseImaginary = response.imaginary[bin] ?? 0;
    spectrum.real[bin] = real * responseReal - imaginary * responseImaginary;
    spectrum.imaginary[bin] = real * responseImaginary + imaginary * responseReal;
  });
  return convertToSignal(spectrum, signal.length);
}
