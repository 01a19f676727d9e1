import { encodeNormalizedMp3, extractExcerpt } from './encodeAudio';
import { decodeSamples, measureLoudness, runFfmpeg } from './ffmpeg';
import { NOTES_EXPRESSION, writeAudioFile } from './testing/mediaFixtures';
import { setUpTemporaryDirectory } from './testing/temporaryDirectory';

const SAMPLE_RATE = 44_100;
const TONE_EXPRESSION = '0.5*sin(2*PI*3000*t)';

const resolvePath = setUpTemporaryDirectory();

describe('extractExcerpt', () => {
  async function readExcerpt(fileName: string, startSec = 0, durationSec?: number): Promise<Float32Array> {
    await extractExcerpt(resolvePath(fileName), resolvePath('excerpt.wav'), { startSec, durationSec });
    return decodeSamples(resolvePath('excerpt.wav'), SAMPLE_RATE);
  }

  it('limits the duration to 20 s', async () => {
    await writeAudioFile(resolvePath('a.wav'), TONE_EXPRESSION, 25);

    expect((await readExcerpt('a.wav', 0, 25)).length / SAMPLE_RATE).toBeCloseTo(20);
  });

  it.each(['a.mp3', 'a.m4a', 'a.ogg'])('cuts %s to durationSec', async (fileName) => {
    await writeAudioFile(resolvePath(fileName), TONE_EXPRESSION, 4);

    expect((await readExcerpt(fileName, 1, 2)).length / SAMPLE_RATE).toBeCloseTo(2, 1);
  });

  it('starts at startSec', async () => {
    await writeAudioFile(resolvePath('a.wav'), `${TONE_EXPRESSION}*gt(t,1)`);

    const samples = await readExcerpt('a.wav', 1);

    expect(Math.max(...samples.slice(0, SAMPLE_RATE / 10))).toBeGreaterThan(0.4);
  });

  it('fades both ends', async () => {
    await writeAudioFile(resolvePath('a.wav'), TONE_EXPRESSION);

    const samples = await readExcerpt('a.wav');

    expect(Math.max(...samples.slice(0, 50), ...samples.slice(-50))).toBeLessThan(0.05);
  });
});

describe('encodeNormalizedMp3', () => {
  async function encodeExpression(expression: string): Promise<string> {
    await writeAudioFile(resolvePath('a.wav'), expression);
    await extractExcerpt(resolvePath('a.wav'), resolvePath('excerpt.wav'), { startSec: 0 });
    await encodeNormalizedMp3(resolvePath('excerpt.wav'), resolvePath('a.mp3'));
    return resolvePath('a.mp3');
  }

  it('encodes mono MP3 at 64 kbit/s', async () => {
    const { log } = await runFfmpeg(['-i', await encodeExpression(NOTES_EXPRESSION), '-f', 'null', '-']);

    expect(log).toMatch(/Audio: mp3.*, 44100 Hz, mono, fltp, 64 kb\/s/);
  });

  it.each([0.001, 0.9])('brings notes of amplitude %d to −22 LUFS', async (amplitude) => {
    const loudness = await measureLoudness(await encodeExpression(`${amplitude}*${NOTES_EXPRESSION}`));

    expect(loudness.integratedLufs).toBeCloseTo(-22, 0);
  });

  it('gives the peak limit priority over the loudness target for clicks', async () => {
    const loudness = await measureLoudness(
      await encodeExpression('0.9*sin(2*PI*1000*t)*exp(-1500*mod(t,0.3))'),
    );

    expect(loudness.truePeakDbtp).toBeLessThanOrEqual(-1);
    expect(loudness.integratedLufs).toBeLessThan(-23);
  });
});
