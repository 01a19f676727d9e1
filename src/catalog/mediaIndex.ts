import { z } from 'zod/v3';

/** Path of the media index inside a content pack. */
export const MEDIA_INDEX_PATH = 'media.json';

export const RECORDING_TYPES = ['song', 'call'] as const;
export type RecordingType = (typeof RECORDING_TYPES)[number];

/** The `license` of media that this project made. Other values are SPDX ids or 'public-domain'. */
export const PROJECT_LICENSE = 'project';

const recordingEntrySchema = z.object({
  id: z.string(),
  birdId: z.string(),
  file: z.string(),
  durationSec: z.number().positive(),
  type: z.enum(RECORDING_TYPES),
  origin: z.enum(['field', 'synthesized']),
  credit: z.string(),
  license: z.string(),
  sourceUrl: z.string().nullable(),
  /** Spans 0 to `durationSec` horizontally and, linearly, 0 to `spectrogramMaxHz` vertically. */
  spectrogramFile: z.string(),
  spectrogramMaxHz: z.number().positive(),
});

const birdImageSchema = z.object({
  birdId: z.string(),
  imageFile: z.string(),
  thumbnailFile: z.string(),
  imageOrigin: z.enum(['photo', 'illustration']),
  imageCredit: z.string(),
  imageLicense: z.string(),
  imageSourceUrl: z.string().nullable(),
  /** Width divided by height. */
  imageAspectRatio: z.number().positive(),
  /** Centre of the square crop that contains the bird, as a fraction of the width and the height. */
  focusX: z.number().min(0).max(1),
  focusY: z.number().min(0).max(1),
});

/** File paths are relative and start with the bird id, such as `turdus-merula/image.webp`. */
export const mediaIndexSchema = z.object({
  images: z.array(birdImageSchema),
  recordings: z.array(recordingEntrySchema),
});

export type RecordingEntry = z.infer<typeof recordingEntrySchema>;
export type MediaImageEntry = z.infer<typeof birdImageSchema>;
export type MediaIndex = z.infer<typeof mediaIndexSchema>;
