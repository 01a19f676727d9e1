import fs from 'node:fs';
import path from 'node:path';
import type { RecordingEntry } from '@/catalog/mediaIndex';
import { encodeNormalizedMp3, extractExcerpt } from './encodeAudio';
import { decodeSamples } from './ffmpeg';
import { withTemporaryDirectory } from './files';
import type { ConvertedMedia } from './mediaDirectory';
import type { Resolved } from './readSourceDirectory';
import type { SourceRecording } from './sourceEntries';
import { renderSpectrogram } from './spectrogram/renderSpectrogram';
import { SAMPLE_RATE } from './spectrogram/stft';

/** EBU R 128 measures blocks of 0.4 s. */
const MIN_DURATION_SEC = 0.5;

/** `index` is the position among the bird's recordings; it makes the id and the file names unique. */
export function convertRecording(
  source: Resolved<SourceRecording>,
  origin: RecordingEntry['origin'],
  index: number,
): Promise<ConvertedMedia> {
  return withTemporaryDirectory(async (directory) => {
    const excerptPath = path.join(directory, 'excerpt.wav');
    const mp3Path = path.join(directory, 'excerpt.mp3');

    await extractExcerpt(source.absolutePath, excerptPath, source);
    const samples = await decodeSamples(excerptPath, SAMPLE_RATE);
    const durationSec = Number((samples.length / SAMPLE_RATE).toFixed(2));
    if (durationSec < MIN_DURATION_SEC) {
      throw new Error(
        `audio from startSec=${source.startSec} lasts ${durationSec} s; expected at least ${MIN_DURATION_SEC} s`,
      );
    }
    await encodeNormalizedMp3(excerptPath, mp3Path);
    const spectrogram = await renderSpectrogram(samples);

    const baseName = `${source.type}-${index + 1}`;
    const recording: RecordingEntry = {
      id: `${source.birdId}-${origin}-${baseName}`,
      birdId: source.birdId,
      file: `${source.birdId}/${baseName}.mp3`,
      durationSec,
      type: source.type,
      origin,
      credit: source.author,
      license: source.license,
      sourceUrl: source.sourcePageUrl ?? null,
      // Android resource names omit the extension, so the base name must differ from the MP3's.
      spectrogramFile: `${source.birdId}/${baseName}-spectrogram.webp`,
      spectrogramMaxHz: spectrogram.maxHz,
    };
    const files = [
      { path: recording.file, content: fs.readFileSync(mp3Path) },
      { path: recording.spectrogramFile, content: spectrogram.webp },
    ];
    return { images: [], recordings: [recording], files };
  });
}
