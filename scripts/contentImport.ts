import { parseArgs } from 'node:util';
import { runCommand } from './content/cli';
import { assertFfmpegInstalled } from './content/ffmpeg';
import { importFieldMedia } from './content/importFieldMedia';

runCommand(async () => {
  const [sourceDirectory, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (sourceDirectory === undefined || extraArguments.length > 0) {
    throw new Error('Usage: npm run content:import -- DIRECTORY');
  }
  assertFfmpegInstalled();
  await importFieldMedia(sourceDirectory);
});
