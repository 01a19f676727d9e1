import path from 'node:path';
import { z } from 'zod/v3';
import { RECORDING_TYPES } from '@/catalog/mediaIndex';
import { serializeJson, writeFileIfChanged } from './files';

export const RECORDING_LIST_NAME = 'recordings.json';
export const IMAGE_LIST_NAME = 'images.json';

const requiredTextSchema = z.string().trim().min(1, 'Required');
const webUrlSchema = z
  .string()
  .trim()
  .regex(/^https?:\/\/./, 'Expected an http or https URL');
const focusSchema = z.number().min(0).max(1).default(0.5);

export const sourceEntrySchema = z.object({
  birdId: requiredTextSchema,
  file: requiredTextSchema,
  // A credit copied from a web page can contain line breaks.
  author: requiredTextSchema.transform((author) => author.replace(/\s+/g, ' ')),
  license: requiredTextSchema,
  sourcePageUrl: webUrlSchema.optional(),
});

export const sourceRecordingSchema = sourceEntrySchema.extend({
  type: z.string().trim().toLowerCase().pipe(z.enum(RECORDING_TYPES)),
  startSec: z.number().min(0).default(0),
  durationSec: z.number().positive().optional(),
});

export const sourceImageSchema = sourceEntrySchema.extend({ focusX: focusSchema, focusY: focusSchema });

export type SourceEntry = z.infer<typeof sourceEntrySchema>;
export type SourceRecording = z.infer<typeof sourceRecordingSchema>;
export type SourceImage = z.infer<typeof sourceImageSchema>;
export type SourceLists = {
  recordings: z.input<typeof sourceRecordingSchema>[];
  images: z.input<typeof sourceImageSchema>[];
};

export function writeSourceLists(sourceDirectory: string, { recordings, images }: SourceLists): void {
  writeFileIfChanged(path.join(sourceDirectory, RECORDING_LIST_NAME), serializeJson(recordings));
  writeFileIfChanged(path.join(sourceDirectory, IMAGE_LIST_NAME), serializeJson(images));
}
