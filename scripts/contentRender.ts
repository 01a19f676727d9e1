import { parseArgs } from 'node:util';
import { listBirdIds } from './content/birdFacts';
import { runCommand } from './content/cli';
import { assertFfmpegInstalled } from './content/ffmpeg';
import { formatImportSummary } from './content/importMedia';
import { createProgressPrinter } from './content/progress';
import { PROJECT_DIRECTORIES } from './content/projectDirectories';
import { renderMedia } from './content/renderMedia';
import { renderIllustration } from './illustration/renderIllustration';
import { renderRecordings } from './synthesis/renderRecordings';

runCommand(async () => {
  const requestedIds = [...new Set(parseArgs({ allowPositionals: true }).positionals)];
  assertFfmpegInstalled();
  const summary = await renderMedia({
    birdIds: requestedIds.length > 0 ? requestedIds : listBirdIds(PROJECT_DIRECTORIES.contentDirectory),
    outputDirectory: PROJECT_DIRECTORIES.builtinDirectory,
    renderRecordings,
    renderIllustration,
    onRenderProgress: createProgressPrinter('Rendering'),
    onImportProgress: createProgressPrinter('Converting'),
  });
  console.log(formatImportSummary(summary));
});
