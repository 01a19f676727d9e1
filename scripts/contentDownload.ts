import { parseArgs } from 'node:util';
import { runCommand } from './content/cli';
import { downloadSources } from './content/downloadSources';
import { formatList } from './content/errors';
import { assertFfmpegInstalled } from './content/ffmpeg';
import { importFieldMedia } from './content/importFieldMedia';
import { createProgressPrinter } from './content/progress';
import { PROJECT_DIRECTORIES } from './content/projectDirectories';

runCommand(async () => {
  // Rejects any argument before a long download starts.
  parseArgs({ options: {} });
  assertFfmpegInstalled();
  const { fileCount, errors } = await downloadSources({
    ...PROJECT_DIRECTORIES,
    onProgress: createProgressPrinter('Downloading'),
  });
  if (errors.length > 0) console.error(formatList('Failed downloads', errors));
  if (fileCount > 0) await importFieldMedia(PROJECT_DIRECTORIES.cacheDirectory);
  if (errors.length > 0) {
    throw new Error(
      `${errors.length} of ${errors.length + fileCount} downloads failed. Run the command again to resume them.`,
    );
  }
});
