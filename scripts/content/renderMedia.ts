import path from 'node:path';
import { PROJECT_LICENSE, type RecordingType } from '@/catalog/mediaIndex';
import { formatList } from './errors';
import { withTemporaryDirectory, writeFileIfChanged } from './files';
import { importMedia, type ImportSummary } from './importMedia';
import { type ProgressListener, settleWithProgress } from './progress';
import { type SourceLists, writeSourceLists } from './sourceEntries';

const PROJECT_CREDIT = { author: 'Pirol', license: PROJECT_LICENSE };

type Renderers = {
  renderRecordings: (birdId: string) => Promise<{ type: RecordingType; wav: Buffer }[]>;
  renderIllustration: (birdId: string) => Promise<Buffer>;
};

type RenderOptions = Renderers & {
  birdIds: string[];
  outputDirectory: string;
  onRenderProgress?: ProgressListener;
  onImportProgress?: ProgressListener;
};

async function renderSourceFiles(
  birdId: string,
  sourceDirectory: string,
  { renderRecordings, renderIllustration }: Renderers,
): Promise<SourceLists> {
  function writeSourceFile(fileName: string, content: Buffer) {
    const file = `${birdId}/${fileName}`;
    writeFileIfChanged(path.join(sourceDirectory, file), content);
    return { birdId, file, ...PROJECT_CREDIT };
  }

  const clips = await renderRecordings(birdId);
  return {
    recordings: clips.map(({ type, wav }, index) => ({ ...writeSourceFile(`${index}.wav`, wav), type })),
    images: [writeSourceFile('illustration.png', await renderIllustration(birdId))],
  };
}

/** Renders the birds into a temporary source directory and imports it as built-in media. */
export function renderMedia(options: RenderOptions): Promise<ImportSummary> {
  const { birdIds, outputDirectory, onRenderProgress, onImportProgress } = options;
  return withTemporaryDirectory(async (sourceDirectory) => {
    const { successes, failures } = await settleWithProgress(
      birdIds,
      (birdId) => renderSourceFiles(birdId, sourceDirectory, options),
      { concurrency: 1, onProgress: onRenderProgress },
    );
    if (failures.length > 0) {
      const messages = failures.map(({ item, message }) => `birdId=${item}: ${message}`);
      throw new Error(formatList('Nothing was written. Rendering failed', messages));
    }

    writeSourceLists(sourceDirectory, {
      recordings: successes.flatMap(({ value }) => value.recordings),
      images: successes.flatMap(({ value }) => value.images),
    });
    return importMedia({
      sourceDirectory,
      outputDirectory,
      birdIds,
      mediaKind: 'builtin',
      onProgress: onImportProgress,
    });
  });
}
