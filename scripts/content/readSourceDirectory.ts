import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod/v3';
import { getErrorMessage } from './errors';
import { calculateSha256, parseValue, readJsonFile, type Schema } from './files';
import { findLicenseRestriction, parseLicense } from './license';
import {
  IMAGE_LIST_NAME,
  RECORDING_LIST_NAME,
  type SourceEntry,
  sourceEntrySchema,
  type SourceImage,
  sourceImageSchema,
  type SourceRecording,
  sourceRecordingSchema,
} from './sourceEntries';

/** A validated entry. `label` identifies it in messages. */
export type Resolved<Entry extends SourceEntry> = Entry & { label: string; absolutePath: string };

type Diagnostics = { skipped: string[]; errors: string[] };
type SourceList<Entry extends SourceEntry> = Diagnostics & { entries: Resolved<Entry>[] };
type SourceContent = Diagnostics & {
  recordings: Resolved<SourceRecording>[];
  images: Resolved<SourceImage>[];
};

/** A spreadsheet export writes an empty cell as null or "". */
function omitEmptyFields(rawEntry: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(rawEntry).filter(([, value]) => value !== null && value !== ''));
}

const rawListSchema = z.array(z.record(z.unknown()).transform(omitEmptyFields));
const skipFieldsSchema = sourceEntrySchema.pick({ birdId: true, license: true });

function findSkipReason(rawEntry: unknown, birdIds: string[]): string | null {
  const { birdId, license } = parseValue(rawEntry, skipFieldsSchema);
  if (!birdIds.includes(birdId)) return `birdId=${birdId} is not in the catalog`;
  const restriction = findLicenseRestriction(license);
  return restriction === null ? null : `license="${license}" is ${restriction}`;
}

function resolveSourceFile(sourceDirectory: string, file: string): string {
  const filePath = path.resolve(sourceDirectory, file.replaceAll('\\', '/'));
  if (!fs.statSync(filePath, { throwIfNoEntry: false })?.isFile()) throw new Error('file does not exist');
  // Real paths are compared because a symbolic link can leave the directory too.
  const absolutePath = fs.realpathSync(filePath);
  if (!absolutePath.startsWith(path.join(fs.realpathSync(sourceDirectory), path.sep))) {
    throw new Error('file is outside the source directory');
  }
  return absolutePath;
}

function readSourceList<Entry extends SourceEntry>(
  listPath: string,
  schema: Schema<Entry>,
  birdIds: string[],
): SourceList<Entry> {
  const list: SourceList<Entry> = { entries: [], skipped: [], errors: [] };
  if (!fs.existsSync(listPath)) return list;

  for (const [index, rawEntry] of readJsonFile(listPath, rawListSchema).entries()) {
    const label = `${path.basename(listPath)}[${index}] (file=${String(rawEntry.file)})`;
    try {
      const skipReason = findSkipReason(rawEntry, birdIds);
      if (skipReason !== null) {
        list.skipped.push(`${label}: ${skipReason}`);
        continue;
      }
      const entry = parseValue(rawEntry, schema);
      const absolutePath = resolveSourceFile(path.dirname(listPath), entry.file);
      list.entries.push({ ...entry, license: parseLicense(entry.license), label, absolutePath });
    } catch (error) {
      list.errors.push(`${label}: ${getErrorMessage(error)}`);
    }
  }
  return list;
}

/** Compares content, so that a copy under another name counts as the same file. */
function findSharedFiles(entries: Resolved<SourceEntry>[]): string[] {
  const ownerBySha256 = new Map<string, Resolved<SourceEntry>>();
  const errors: string[] = [];
  for (const entry of entries) {
    const sha256 = calculateSha256(fs.readFileSync(entry.absolutePath));
    const owner = ownerBySha256.get(sha256) ?? entry;
    ownerBySha256.set(sha256, owner);
    if (owner.birdId !== entry.birdId) {
      errors.push(
        `${entry.label}: birdId=${entry.birdId} has the same file as birdId=${owner.birdId} in ${owner.label}`,
      );
    }
  }
  return errors;
}

function findSurplusImages(images: Resolved<SourceImage>[]): string[] {
  return images
    .filter((image) => image !== images.find(({ birdId }) => birdId === image.birdId))
    .map(({ label, birdId }) => `${label}: birdId=${birdId} has more than one image`);
}

/** Sorts each entry into accepted, skipped or invalid. Entries outside `birdIds` are skipped. */
export function readSourceDirectory(sourceDirectory: string, birdIds: string[]): SourceContent {
  const recordingListPath = path.join(sourceDirectory, RECORDING_LIST_NAME);
  const imageListPath = path.join(sourceDirectory, IMAGE_LIST_NAME);
  if (!fs.existsSync(recordingListPath) && !fs.existsSync(imageListPath)) {
    throw new Error(`Found neither ${RECORDING_LIST_NAME} nor ${IMAGE_LIST_NAME} in ${sourceDirectory}`);
  }
  const recordings = readSourceList(recordingListPath, sourceRecordingSchema, birdIds);
  const images = readSourceList(imageListPath, sourceImageSchema, birdIds);

  return {
    recordings: recordings.entries,
    images: images.entries,
    skipped: [...recordings.skipped, ...images.skipped],
    errors: [
      ...recordings.errors,
      ...images.errors,
      ...findSharedFiles([...recordings.entries, ...images.entries]),
      ...findSurplusImages(images.entries),
    ],
  };
}
