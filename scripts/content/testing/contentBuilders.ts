import type { MediaImageEntry, MediaIndex, RecordingEntry, RecordingType } from '@/catalog/mediaIndex';
import type { BirdFacts } from '@/catalog/types';
import { listMediaPaths, updateBirdMedia } from '../mediaDirectory';

export const LOCALIZED_TEXT = { de: 'Text', en: 'Text', fr: 'Texte' };

export function buildBirdFacts(id: string, edition: BirdFacts['edition']): BirdFacts {
  return {
    id,
    edition,
    scientificName: 'Genus species',
    family: 'Turdidae',
    names: LOCALIZED_TEXT,
    aliases: { de: [], en: [], fr: [], scientific: [] },
    wikiTitles: LOCALIZED_TEXT,
    lengthCm: 14,
    wingspanCm: 21,
    habitat: LOCALIZED_TEXT,
    habitatTags: ['garden'],
    songDescription: LOCALIZED_TEXT,
    mnemonic: LOCALIZED_TEXT,
    presentMonths: [4, 5],
    singingMonths: [5],
    similarBirdIds: [],
    learningOrder: 1,
  };
}

function buildImage(birdId: string, imageOrigin: MediaImageEntry['imageOrigin']): MediaImageEntry {
  return {
    birdId,
    imageOrigin,
    imageFile: `${birdId}/image.webp`,
    thumbnailFile: `${birdId}/thumbnail.webp`,
    imageCredit: 'Ada',
    imageLicense: 'CC0-1.0',
    imageSourceUrl: null,
    imageAspectRatio: 1.5,
    focusX: 0.5,
    focusY: 0.5,
  };
}

function buildRecording(
  birdId: string,
  origin: RecordingEntry['origin'],
  type: RecordingType,
): RecordingEntry {
  return {
    id: `${birdId}-${origin}-${type}`,
    birdId,
    origin,
    type,
    file: `${birdId}/${type}.mp3`,
    durationSec: 9,
    credit: 'Ada',
    license: 'CC0-1.0',
    sourceUrl: null,
    spectrogramFile: `${birdId}/${type}-spectrogram.webp`,
    spectrogramMaxHz: 8000,
  };
}

/** Each file contains its origin, such as "photo", in place of media data. */
export function storeImage(
  mediaDirectory: string,
  birdId: string,
  origin: MediaImageEntry['imageOrigin'],
): void {
  storeMedia(mediaDirectory, birdId, { images: [buildImage(birdId, origin)], recordings: [] }, origin);
}

export function storeRecordings(
  mediaDirectory: string,
  birdId: string,
  origin: RecordingEntry['origin'],
  types: RecordingType[],
): void {
  const recordings = types.map((type) => buildRecording(birdId, origin, type));
  storeMedia(mediaDirectory, birdId, { images: [], recordings }, origin);
}

function storeMedia(mediaDirectory: string, birdId: string, media: MediaIndex, fileText: string): void {
  const files = listMediaPaths(media).map((path) => ({ path, content: Buffer.from(fileText) }));
  updateBirdMedia(mediaDirectory, birdId, { ...media, files });
}
