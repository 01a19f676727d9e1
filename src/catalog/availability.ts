import type { MediaIndex } from './mediaIndex';
import type { Bird, BundledCatalog, Recording } from './types';

type PackMedia = { media: MediaIndex; missingFiles: ReadonlySet<string> };

/** Returns the birds that the edition covers and that have a recording on this device. */
export function listPlayableBirds(
  catalog: BundledCatalog,
  pack: PackMedia | null,
  proUnlocked: boolean,
): Bird[] {
  const images = [...catalog.media.images, ...(pack?.media.images ?? [])];
  const imagesByBirdId = new Map(images.map(({ birdId, ...image }) => [birdId, image]));
  const recordingsByBirdId = new Map<string, Recording[]>(catalog.birds.map((facts) => [facts.id, []]));
  for (const recording of listRecordings(catalog, pack)) {
    if (recording.localStatus !== 'missing') recordingsByBirdId.get(recording.birdId)?.push(recording);
  }

  return catalog.birds.flatMap((facts): Bird[] => {
    const image = imagesByBirdId.get(facts.id);
    const [firstRecording, ...otherRecordings] = recordingsByBirdId.get(facts.id) ?? [];
    const isInEdition = facts.edition === 'light' || proUnlocked;
    if (!isInEdition || !image || !firstRecording) return [];
    return [{ ...facts, ...image, recordings: [firstRecording, ...otherRecordings] }];
  });
}

function listRecordings(catalog: BundledCatalog, pack: PackMedia | null): Recording[] {
  const bundled = catalog.media.recordings.map((entry): Recording => ({ ...entry, localStatus: 'bundled' }));
  if (!pack) return bundled;
  const downloaded = pack.media.recordings.map((entry): Recording => ({
    ...entry,
    localStatus: pack.missingFiles.has(entry.file) ? 'missing' : 'downloaded',
  }));
  return [...bundled, ...downloaded];
}

/** Returns the birds for `birdIds` in that order, without the ids that `birdsById` lacks. */
export function resolveBirdIds<Entry>(
  birdIds: readonly string[],
  birdsById: ReadonlyMap<string, Entry>,
): Entry[] {
  return birdIds.flatMap((birdId) => birdsById.get(birdId) ?? []);
}
