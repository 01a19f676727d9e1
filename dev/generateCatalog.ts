import type { BundledCatalog } from '@/catalog/types';

/** For benchmarks: repeats the real facts up to `birdCount` birds, and gives them the Light birds' media in turn. */
export function generateCatalog(source: BundledCatalog, birdCount: number): BundledCatalog {
  const catalog: BundledCatalog = { ...source, birds: [], media: { images: [], recordings: [] } };
  const sourceBirds = [...source.birds].sort((first, second) => first.learningOrder - second.learningOrder);

  for (let index = 0; index < birdCount; index++) {
    const facts = sourceBirds[index % sourceBirds.length];
    const image = source.media.images[index % source.media.images.length];
    if (!facts || !image) throw new Error('source must have birds and images');
    const copyIndex = Math.floor(index / sourceBirds.length);
    const suffix = copyIndex === 0 ? '' : `-${copyIndex}`;
    const birdId = facts.id + suffix;
    const names = { de: facts.names.de + suffix, en: facts.names.en + suffix, fr: facts.names.fr + suffix };

    catalog.birds.push({ ...facts, id: birdId, names, edition: 'light', learningOrder: index + 1 });
    catalog.media.images.push({ ...image, birdId });
    for (const recording of source.media.recordings) {
      if (recording.birdId === image.birdId)
        catalog.media.recordings.push({ ...recording, id: `${index}-${recording.id}`, birdId });
    }
  }
  return catalog;
}
