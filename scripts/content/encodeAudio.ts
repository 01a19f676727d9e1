import { type Loudness, measureLoudness, runFfmpeg } from './ffmpeg';
import type { SourceRecording } from './sourceEntries';

const MAX_DURATION_SEC = 20;
const FADE_IN_SEC = 0.03;
const FADE_OUT_SEC = 0.15;
/** Below the boom of a bittern, the lowest bird sound of the region. Wind rumble would count as loudness. */
const HIGH_PASS_HZ = 80;
const TARGET_LUFS = -22;
/** The absolute gate of EBU R 128, and thus the reading for silence. */
const SILENCE_LUFS = -70;
/** With GAIN_TOLERANCE_DB, this keeps the true peak below −1 dBTP. */
const TARGET_PEAK_DBTP = -1.4;
const GAIN_TOLERANCE_DB = 0.3;
/** LAME scales its input by 0.95 at this bit rate. */
const ENCODER_LOSS_DB = 0.45;
const MAX_ENCODE_COUNT = 8;

/** Writes a faded mono excerpt as floating-point WAV. */
export async function extractExcerpt(
  inputPath: string,
  outputPath: string,
  { startSec, durationSec = MAX_DURATION_SEC }: Pick<SourceRecording, 'startSec' | 'durationSec'>,
): Promise<void> {
  const filters = [
    'aformat=sample_fmts=flt:sample_rates=44100:channel_layouts=mono',
    `highpass=f=${HIGH_PASS_HZ}`,
    'asetpts=N/SR/TB',
    `afade=d=${FADE_IN_SEC}`,
    // A fade-out needs the duration, which is unknown before decoding; a reversed fade-in does not.
    `areverse,afade=d=${FADE_OUT_SEC},areverse`,
  ];
  const rangeArgs = ['-ss', `${startSec}`, '-t', `${Math.min(durationSec, MAX_DURATION_SEC)}`];
  await runFfmpeg([...rangeArgs, '-i', inputPath, '-af', filters.join(), '-c:a', 'pcm_f32le', outputPath]);
}

/** Returns the gain that reaches the target loudness, or the peak limit if that comes first. */
function calculateGainDb({ integratedLufs, truePeakDbtp }: Loudness): number {
  return Math.min(TARGET_LUFS - integratedLufs, TARGET_PEAK_DBTP - truePeakDbtp);
}

async function encodeMp3(inputPath: string, outputPath: string, gainDb: number): Promise<void> {
  const codecArgs = ['-c:a', 'libmp3lame', '-b:a', '64k'];
  const noMetadataArgs = ['-map_metadata', '-1', '-id3v2_version', '0', '-bitexact'];
  await runFfmpeg([
    '-i',
    inputPath,
    '-af',
    `volume=${gainDb.toFixed(2)}dB`,
    ...codecArgs,
    ...noMetadataArgs,
    outputPath,
  ]);
}

export async function encodeNormalizedMp3(inputPath: string, outputPath: string): Promise<void> {
  const inputLoudness = await measureLoudness(inputPath);
  if (inputLoudness.integratedLufs <= SILENCE_LUFS) {
    throw new Error(`audio is silent (at most ${SILENCE_LUFS} LUFS)`);
  }

  // Encoding shifts loudness and peak, so the gain is corrected from a measurement of the MP3 itself.
  let gainDb = calculateGainDb(inputLoudness) + ENCODER_LOSS_DB;
  for (let encodeCount = 0; encodeCount < MAX_ENCODE_COUNT; encodeCount++) {
    await encodeMp3(inputPath, outputPath, gainDb);
    const correctionDb = calculateGainDb(await measureLoudness(outputPath));
    // The peak is not monotonic in the gain. Raising the gain only once prevents an oscillation.
    const isTooQuiet = encodeCount === 0 && correctionDb > GAIN_TOLERANCE_DB;
    const isTooLoud = correctionDb < -GAIN_TOLERANCE_DB;
    if (!isTooQuiet && !isTooLoud) return;
    gainDb += correctionDb;
  }
  throw new Error(`gain did not converge in ${MAX_ENCODE_COUNT} encoder runs`);
}
