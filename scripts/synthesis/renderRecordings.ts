import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { encodeWav } from './encodeWav';
import { synthesisConfigSchema, type RecordingConfig } from './synthesisConfig';
import { synthesizeRecording } from './synthesizeRecording';
import { validateClip } from './validateClip';

const CONFIG_DIRECTORY = path.join(__dirname, '../../content/synthesis');

type RenderedRecording = { type: RecordingConfig['type']; wav: Buffer };

/** Renders `content/synthesis/<birdId>.json` deterministically, the most characteristic sound first. */
export async function renderRecordings(birdId: string): Promise<RenderedRecording[]> {
  try {
    const json = await readFile(path.join(CONFIG_DIRECTORY, `${birdId}.json`), 'utf8');
    const config = synthesisConfigSchema.parse(JSON.parse(json));
    return config.recordings.map((recording, index) => {
      const clip = synthesizeRecording(config, recording, `${birdId}/${index}`);
      validateClip(clip, `recordings[${index}]`);
      return { type: recording.type, wav: encodeWav(clip) };
    });
  } catch (error) {
    throw new Error(`Synthesis failed for birdId=${birdId}: ${String(error)}`, { cause: error });
  }
}
