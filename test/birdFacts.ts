import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { BirdFacts } from '@/catalog/types';

const BIRDS_DIRECTORY = path.join(__dirname, '../content/birds');

/** Reads the facts of all catalog birds, ordered by id. The content build validates the files. */
export function readBirdFacts(): BirdFacts[] {
  return readdirSync(BIRDS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => JSON.parse(readFileSync(path.join(BIRDS_DIRECTORY, fileName), 'utf8')) as BirdFacts);
}
