import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { calculateSha256 } from '../files';

/** Gives each test an empty directory, and returns a function that resolves paths in it. */
export function setUpTemporaryDirectory(): (...segments: string[]) => string {
  let directory: string;
  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'pirol-test-'));
  });
  afterEach(() => fs.rmSync(directory, { recursive: true }));
  return (...segments) => path.join(directory, ...segments);
}

/** Returns sorted paths relative to `directory`. */
export function listFiles(directory: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => fs.statSync(path.join(directory, file)).isFile())
    .sort();
}

export function hashFiles(directory: string): Record<string, string> {
  return Object.fromEntries(
    listFiles(directory).map((file) => [file, calculateSha256(fs.readFileSync(path.join(directory, file)))]),
  );
}
