import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { z } from 'zod/v3';
import { getErrorMessage } from './errors';

export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

export function calculateSha256(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Throws an error that names each invalid field. */
export function parseValue<Output>(value: unknown, schema: Schema<Output>): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) =>
    issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message,
  );
  throw new Error(messages.join('; '));
}

export function readJsonFile<Output>(filePath: string, schema: Schema<Output>): Output {
  try {
    // Unlike Buffer.toString, TextDecoder drops a byte order mark and rejects other encodings.
    const text = new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(filePath));
    return parseValue(JSON.parse(text), schema);
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}

export function serializeJson(value: unknown): Buffer {
  return Buffer.from(`${JSON.stringify(value, null, 2)}\n`);
}

/** Skipping an identical write keeps the file watchers of Metro and jest idle. */
export function writeFileIfChanged(filePath: string, content: Buffer): void {
  if (fs.existsSync(filePath) && fs.readFileSync(filePath).equals(content)) return;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

export function removeEntriesExcept(directory: string, retainedNames: string[]): void {
  for (const name of fs.readdirSync(directory)) {
    if (!retainedNames.includes(name)) fs.rmSync(path.join(directory, name), { recursive: true });
  }
}

export async function withTemporaryDirectory<Result>(
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'pirol-'));
  try {
    return await task(directory);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}
