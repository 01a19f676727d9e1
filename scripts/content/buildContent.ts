import path from 'node:path';
import { z } from 'zod/v3';
import type { BirdFacts } from '@/catalog/types';
import { readBirdFacts, readComparisonTips } from './birdFacts';
import { formatList } from './errors';
import { readJsonFile } from './files';
import { mergeMedia } from './mediaDirectory';
import { listMissingMedia, type MediaDirectories, type MediaSelection, selectBirdMedia } from './selectMedia';
import { writeCatalogModule } from './writeCatalogModule';
import { writePack } from './writePack';

type BuildDirectories = MediaDirectories & { contentDirectory: string; generatedDirectory: string };
type BuildSummary = { birdCount: number; fieldRecordingBirdCount: number; photoCount: number };
type BirdContent = { facts: BirdFacts; media: MediaSelection };

const packConfigSchema = z.object({ contentVersion: z.number().int().positive() });

function assertCompleteMedia(contents: BirdContent[]): void {
  const problems = contents.flatMap(({ facts, media }) =>
    listMissingMedia(media).map((missingItem) => `birdId=${facts.id} has no ${missingItem}`),
  );
  if (problems.length > 0) {
    throw new Error(
      formatList('Media is missing; run `npm run content:render -- BIRD_ID` or import it again', problems),
    );
  }
}

function mergeEditionMedia(contents: BirdContent[], edition: BirdFacts['edition']): MediaSelection {
  return mergeMedia(contents.filter(({ facts }) => facts.edition === edition).map(({ media }) => media));
}

/** Writes catalog.ts and pack/ into `generatedDirectory`. Invalid content throws before the first write. */
export function buildContent(directories: BuildDirectories): BuildSummary {
  const { contentDirectory, generatedDirectory } = directories;
  const birds = readBirdFacts(contentDirectory);
  const comparisonTips = readComparisonTips(contentDirectory);
  const { contentVersion } = readJsonFile(path.join(contentDirectory, 'pack.json'), packConfigSchema);
  const contents = birds.map((facts) => ({ facts, media: selectBirdMedia(facts.id, directories) }));
  assertCompleteMedia(contents);

  writeCatalogModule(generatedDirectory, { birds, comparisonTips }, mergeEditionMedia(contents, 'light'));
  writePack(path.join(generatedDirectory, 'pack'), mergeEditionMedia(contents, 'pro'), contentVersion);

  return {
    birdCount: birds.length,
    fieldRecordingBirdCount: contents.filter(({ media }) => media.recordings[0]?.origin === 'field').length,
    photoCount: contents.filter(({ media }) => media.images[0]?.imageOrigin === 'photo').length,
  };
}

export function formatBuildSummary({ birdCount, fieldRecordingBirdCount, photoCount }: BuildSummary): string {
  if (fieldRecordingBirdCount === 0 && photoCount === 0) {
    return `Media: synthesized recordings and illustrations for all ${birdCount} birds. Run \`npm run content:download\` for field recordings and photos.`;
  }
  return `Media: field recordings for ${fieldRecordingBirdCount} and photos for ${photoCount} of ${birdCount} birds, otherwise built-in.`;
}
