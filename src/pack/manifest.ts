import { z } from 'zod/v3';
import { MEDIA_INDEX_PATH } from '@/catalog/mediaIndex';
import { formatFirstIssue, jsonTextSchema } from './jsonValidation';
import { PackError } from './packError';
import type { PackStore } from './packStore';
import { runRequest } from './runRequest';

const MAX_FILE_COUNT = 10_000;
const MAX_TOTAL_BYTES = 1_000_000_000;
/** Hashing reads a whole file into memory. */
const MAX_FILE_BYTES = 50_000_000;

/** Excludes empty, `.` and `..` segments, and every character that needs escaping in a URL. */
const PATH_SEGMENT_PATTERN = /^[\w-][\w.-]*$/;

export function isPathSegment(value: string): boolean {
  return PATH_SEGMENT_PATTERN.test(value);
}

const fileSchema = z.object({
  path: z.string().refine(
    (path) => path.split('/').every(isPathSegment),
    (path) => ({ message: `expected a relative path inside the pack, received "${path}"` }),
  ),
  bytes: z.number().int().nonnegative().max(MAX_FILE_BYTES),
  sha256: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/, 'expected 64 hexadecimal digits'),
});

export type ManifestFile = z.infer<typeof fileSchema>;

export function sumFileBytes(files: ManifestFile[]): number {
  return files.reduce((sum, file) => sum + file.bytes, 0);
}

function validateFileList(files: ManifestFile[], context: z.RefinementCtx): void {
  const addIssue = (message: string) => context.addIssue({ code: 'custom', message });

  // Paths that differ only in case name the same file on a case-insensitive file system.
  const lowerCasePaths = new Set<string>();
  for (const { path } of files) {
    if (lowerCasePaths.has(path.toLowerCase())) addIssue(`duplicate path=${path}`);
    lowerCasePaths.add(path.toLowerCase());
  }

  if (!files.some((file) => file.path === MEDIA_INDEX_PATH)) addIssue(`missing path=${MEDIA_INDEX_PATH}`);

  const totalBytes = sumFileBytes(files);
  if (totalBytes > MAX_TOTAL_BYTES) addIssue(`totalBytes=${totalBytes} exceeds ${MAX_TOTAL_BYTES}`);
}

const manifestSchema = z.object({
  contentVersion: z.number().int().positive().safe(),
  files: z.array(fileSchema).max(MAX_FILE_COUNT).superRefine(validateFileList),
});

export type PackManifest = z.infer<typeof manifestSchema>;

export function resolvePackUrl(packUrl: string, relativePath: string): string {
  return `${packUrl.replace(/\/$/, '')}/${relativePath}`;
}

type FetchManifestOptions = {
  store: PackStore;
  /** URL of the pack directory, such as `https://example.org/pack`. */
  packUrl: string;
  signal: AbortSignal;
};

export async function fetchManifest({ store, packUrl, signal }: FetchManifestOptions): Promise<PackManifest> {
  const url = resolvePackUrl(packUrl, 'manifest.json');
  const text = await runRequest(url, signal, (request) => store.fetchText(url, request.signal));

  const result = jsonTextSchema.pipe(manifestSchema).safeParse(text);
  if (!result.success) {
    throw new PackError(
      'invalidManifest',
      `Invalid manifest at url=${url}: ${formatFirstIssue(result.error)}`,
    );
  }
  return result.data;
}
