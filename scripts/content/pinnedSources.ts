import path from 'node:path';
import { z } from 'zod/v3';
import { readJsonFile } from './files';
import {
  IMAGE_LIST_NAME,
  RECORDING_LIST_NAME,
  sourceImageSchema,
  sourceRecordingSchema,
} from './sourceEntries';

const pinSchema = z.object({ url: z.string().url(), sha256: z.string().regex(/^[0-9a-f]{64}$/) });
const pinnedRecordingSchema = sourceRecordingSchema.omit({ file: true }).merge(pinSchema);
const pinnedImageSchema = sourceImageSchema.omit({ file: true }).merge(pinSchema);

export type Pin = z.infer<typeof pinSchema>;

/** Reads source entries that have `url` and `sha256` in place of `file`. */
export function readPinnedSources(contentDirectory: string) {
  const directory = path.join(contentDirectory, 'media-sources');
  return {
    recordings: readJsonFile(path.join(directory, RECORDING_LIST_NAME), z.array(pinnedRecordingSchema)),
    images: readJsonFile(path.join(directory, IMAGE_LIST_NAME), z.array(pinnedImageSchema)),
  };
}
