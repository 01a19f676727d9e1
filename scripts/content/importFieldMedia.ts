import { listBirdIds } from './birdFacts';
import { formatImportSummary, importMedia } from './importMedia';
import { createProgressPrinter } from './progress';
import { PROJECT_DIRECTORIES } from './projectDirectories';

/** Imports into the project and prints the result: the common step of content:import and content:download. */
export async function importFieldMedia(sourceDirectory: string): Promise<void> {
  const summary = await importMedia({
    sourceDirectory,
    outputDirectory: PROJECT_DIRECTORIES.importedDirectory,
    birdIds: listBirdIds(PROJECT_DIRECTORIES.contentDirectory),
    mediaKind: 'field',
    onProgress: createProgressPrinter('Converting'),
  });
  console.log(formatImportSummary(summary));
  console.log('The app uses imported media after the next `npm run dev` or `npm run content:build`.');
}
