import seedrandom from 'seedrandom';
import sharp from 'sharp';
import { renderSpectrogram } from './renderSpectrogram';
import { SAMPLE_RATE } from './stft';

/** Returns 1 s of white noise with a note from the start to `noteDurationSec`. */
function synthesizeNote(
  frequencyHz: number,
  { noiseAmplitude = 0.001, noteDurationSec = 0.4 } = {},
): Float32Array {
  const random = seedrandom('noise');
  return Float32Array.from({ length: SAMPLE_RATE }, (_, index) => {
    const timeSec = index / SAMPLE_RATE;
    const note = timeSec < noteDurationSec ? 0.2 * Math.sin(2 * Math.PI * frequencyHz * timeSec) : 0;
    return note + noiseAmplitude * (2 * random() - 1);
  });
}

async function readAlpha(webp: Buffer, left: number, top: number, width = 1, height = 1): Promise<number[]> {
  return [
    ...(await sharp(webp).extract({ left, top, width, height }).extractChannel('alpha').raw().toBuffer()),
  ];
}

it.each([
  [170, 2000],
  [500, 2000],
  [3000, 4000],
  [3900, 8000],
  [6000, 8000],
  [9000, 12_000],
])('shows a note at %d Hz on an axis up to %d Hz', async (frequencyHz, expectedMaxHz) => {
  expect((await renderSpectrogram(synthesizeNote(frequencyHz))).maxHz).toBe(expectedMaxHz);
});

it('renders 180 × 240 px per second as WebP with alpha', async () => {
  const { webp } = await renderSpectrogram(synthesizeNote(6000));

  expect(await sharp(webp).metadata()).toMatchObject({
    format: 'webp',
    width: 180,
    height: 240,
    hasAlpha: true,
  });
});

it('draws 6 kHz opaque at three quarters of the height of an 8 kHz axis', async () => {
  const { webp } = await renderSpectrogram(synthesizeNote(6000));

  expect(await readAlpha(webp, 36, 60)).toEqual([255]);
});

it('draws a pure tone at most 10 px thick', async () => {
  const { webp } = await renderSpectrogram(synthesizeNote(6000));

  const column = await readAlpha(webp, 36, 0, 1, 240);

  expect(column.filter((alpha) => alpha > 0).length).toBeLessThanOrEqual(10);
});

it('leaves loud stationary noise transparent', async () => {
  const { webp } = await renderSpectrogram(synthesizeNote(6000, { noiseAmplitude: 0.2 }));

  const secondHalf = await readAlpha(webp, 90, 0, 90, 240);

  expect(secondHalf.filter((alpha) => alpha > 0).length / secondHalf.length).toBeLessThan(0.01);
});

it('does not treat a continuous high trill as noise', async () => {
  const { webp } = await renderSpectrogram(synthesizeNote(6000, { noteDurationSec: 1 }));

  expect(await readAlpha(webp, 90, 60)).toEqual([255]);
});
