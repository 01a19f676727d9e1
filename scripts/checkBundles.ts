import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod/v3';
import { runCommand } from './content/cli';

const EXPORT_DIRECTORY = 'dist';
const PACK_DIRECTORY = 'generated/pack';
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|e2e|scripts)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExportedJson(file: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, file), 'utf8'));
}

function formatSize(files: string[]): string {
  const bytes = files.reduce((sum, file) => sum + statSync(path.join(EXPORT_DIRECTORY, file)).size, 0);
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

/** An exported asset is named by the MD5 hash of its content. */
function listPackFileHashes(): string[] {
  return readdirSync(PACK_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) =>
      createHash('md5')
        .update(readFileSync(path.join(entry.parentPath, entry.name)))
        .digest('hex'),
    );
}

runCommand(() => {
  const packFileHashes = listPackFileHashes();
  const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const { sources } = sourceMapSchema.parse(readExportedJson(`${bundle}.map`));
    const assetFiles = [...new Set(assets.map((asset) => asset.path))];
    const unexpectedFiles = [
      ...sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
      ...assetFiles.filter((file) => packFileHashes.includes(path.basename(file))),
    ];
    if (unexpectedFiles.length > 0) {
      throw new Error(
        `The bundle for platform=${platform} contains development code or Pro media: ${unexpectedFiles.join(', ')}`,
      );
    }
    console.log(
      `${platform}: ${formatSize([bundle])} of Hermes bytecode, ${formatSize(assetFiles)} of assets`,
    );
  }
});
