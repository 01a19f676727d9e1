import os from 'node:os';
import { convertImage } from './convertImage';
import { convertRecording } from './convertRecording';
import { formatList } from './errors';
import { type ConvertedMedia, mergeMedia, updateBirdMedia } from './mediaDirectory';
import { type ProgressListener, settleWithProgress } from './progress';
import { readSourceDirectory } from './readSourceDirectory';

const ORIGINS = {
  builtin: { recording: 'synthesized', image: 'illustration' },
  field: { recording: 'field', image: 'photo' },
} as const;

type ImportOptions = {
  sourceDirectory: string;
  outputDirectory: string;
  /** The catalog; entries of other birds are skipped. */
  birdIds: string[];
  mediaKind: keyof typeof ORIGINS;
  onProgress?: ProgressListener;
};

export type ImportSummary = {
  birdCount: number;
  recordingCount: number;
  imageCount: number;
  skipped: string[];
};

type Conversion = { birdId: string; label: string; convert: () => Promise<ConvertedMedia> };

function assertNoErrors(errors: string[]): void {
  if (errors.length > 0) throw new Error(formatList('Nothing was imported. Invalid entries', errors));
}

/** Runs every conversion even if one fails, so that one run reports all invalid entries. */
async function runConversions(
  conversions: Conversion[],
  onProgress?: ProgressListener,
): Promise<Map<string, ConvertedMedia[]>> {
  const results = await settleWithProgress(conversions, ({ convert }) => convert(), {
    concurrency: os.availableParallelism(),
    onProgress,
  });
  assertNoErrors(results.failures.map(({ item, message }) => `${item.label}: ${message}`));

  const mediaByBirdId = new Map<string, ConvertedMedia[]>();
  for (const { item, value } of results.successes) {
    mediaByBirdId.set(item.birdId, [...(mediaByBirdId.get(item.birdId) ?? []), value]);
  }
  return mediaByBirdId;
}

/** Converts every entry before the first write, so that an invalid entry leaves `outputDirectory` intact. */
export async function importMedia(options: ImportOptions): Promise<ImportSummary> {
  const { recordings, images, skipped, errors } = readSourceDirectory(
    options.sourceDirectory,
    options.birdIds,
  );
  assertNoErrors(errors);

  const origins = ORIGINS[options.mediaKind];
  const recordingConversions = recordings.map((source) => {
    const index = recordings.filter(({ birdId }) => birdId === source.birdId).indexOf(source);
    return { ...source, convert: () => convertRecording(source, origins.recording, index) };
  });
  const imageConversions = images.map((source) => ({
    ...source,
    convert: () => convertImage(source, origins.image),
  }));
  const mediaByBirdId = await runConversions(
    [...recordingConversions, ...imageConversions],
    options.onProgress,
  );

  for (const [birdId, parts] of mediaByBirdId) {
    updateBirdMedia(options.outputDirectory, birdId, mergeMedia(parts));
  }
  return {
    birdCount: mediaByBirdId.size,
    recordingCount: recordings.length,
    imageCount: images.length,
    skipped,
  };
}

export function formatImportSummary({
  birdCount,
  recordingCount,
  imageCount,
  skipped,
}: ImportSummary): string {
  const totals = `Imported recordings: ${recordingCount}, images: ${imageCount}, birds: ${birdCount}. Skipped entries: ${skipped.length}.`;
  return skipped.length > 0 ? `${formatList('Skipped', skipped)}\n${totals}` : totals;
}
