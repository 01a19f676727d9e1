import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { runFfmpeg } from '../ffmpeg';
import { writeFileIfChanged } from '../files';

/** Notes of 0.1 s at 3 kHz, four per second, in the expression language of ffmpeg's aevalsrc. */
export const NOTES_EXPRESSION = 'sin(2*PI*3000*t)*lt(mod(t,0.25),0.1)';

/** The extension of `filePath` selects the format. */
export async function writeAudioFile(filePath: string, expression: string, durationSec = 2): Promise<void> {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  await runFfmpeg([
    '-f',
    'lavfi',
    '-i',
    `aevalsrc='${expression}':d=${durationSec}:s=48000:c=stereo`,
    filePath,
  ]);
}

/** Returns an image whose left half is red and whose right half is blue. */
export function createSplitImage(width: number, height: number) {
  return sharp({ create: { width: width / 2, height, channels: 3, background: 'red' } }).extend({
    right: width / 2,
    background: 'blue',
  });
}

export async function writeImageFile(filePath: string, width = 60, height = 40): Promise<void> {
  writeFileIfChanged(filePath, await createSplitImage(width, height).png().toBuffer());
}
