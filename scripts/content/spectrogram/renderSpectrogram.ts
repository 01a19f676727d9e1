import sharp from 'sharp';
import { clampValue } from '@/clampValue';
import { type BinLevels, measureBinLevels } from './binLevels';
import { selectFrequencyRange } from './frequencyRange';
import { calculateStft } from './stft';

/** Twice the displayed size in dp. 20 s stay within the 4096 px texture limit of older phones. */
const PIXELS_PER_SEC = 180;
const HEIGHT_PX = 240;
/** Levels relative to the loudest notes at which a pixel is opaque and transparent. */
const OPAQUE_DB = -6;
const TRANSPARENT_DB = -32;
/** Keeps noise that barely exceeds its ceiling faint. */
const MIN_RANGE_DB = 10;
/** WebP stores alpha losslessly; this quality quantizes it to 10 levels. */
const ALPHA_QUALITY = 40;

function convertToDecibels(power: number): number {
  return 10 * Math.log10(power + Number.EPSILON);
}

/** Maps decibels linearly to opacity. Everything below a bin's noise ceiling is transparent. */
function calculateAlphaRows(bins: BinLevels[]): Uint8Array[] {
  const peakDb = convertToDecibels(Math.max(...bins.map(({ signalPeak }) => signalPeak)));
  return bins.map(({ powers, noiseCeiling }) => {
    const floorDb = Math.max(convertToDecibels(noiseCeiling), peakDb + TRANSPARENT_DB);
    const rangeDb = Math.max(peakDb + OPAQUE_DB - floorDb, MIN_RANGE_DB);
    return new Uint8Array(
      powers.map((power) => 255 * clampValue((convertToDecibels(power) - floorDb) / rangeDb, 0, 1)),
    );
  });
}

/** Returns a black WebP whose alpha channel is the spectrogram of `samples`, from 0 Hz to `maxHz`. */
export async function renderSpectrogram(samples: Float32Array): Promise<{ webp: Buffer; maxHz: number }> {
  const range = selectFrequencyRange(samples);
  const bins = measureBinLevels(calculateStft(samples, { ...range, framesPerSec: PIXELS_PER_SEC }));
  const pixels = Buffer.concat(calculateAlphaRows(bins).reverse());
  const width = pixels.length / bins.length;

  const alpha = await sharp(pixels, { raw: { width, height: bins.length, channels: 1 } })
    .resize(width, HEIGHT_PX, { fit: 'fill' })
    .extractChannel(0)
    .toBuffer();
  const webp = await sharp({ create: { width, height: HEIGHT_PX, channels: 3, background: 'black' } })
    .joinChannel(alpha, { raw: { width, height: HEIGHT_PX, channels: 1 } })
    .webp({ alphaQuality: ALPHA_QUALITY })
    .toBuffer();
  return { webp, maxHz: range.maxHz };
}
