import { MEDIA_INDEX_PATH, type MediaIndex, mediaIndexSchema } from '@/catalog/mediaIndex';
import { jsonTextSchema } from './jsonValidation';
import type { PackStore } from './packStore';

/** Returns the validation result of the directory's media index. */
export async function readMediaIndex(store: PackStore, directoryName: string) {
  const text = await store.readText(directoryName, MEDIA_INDEX_PATH);
  return jsonTextSchema.pipe(mediaIndexSchema).safeParse(text);
}

export function listMediaPaths(media: MediaIndex): string[] {
  return [
    ...media.images.flatMap((image) => [image.imageFile, image.thumbnailFile]),
    ...media.recordings.flatMap((recording) => [recording.file, recording.spectrogramFile]),
  ];
}
