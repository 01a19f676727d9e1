import type { BirdFacts } from '@/catalog/types';
import { readBirdFacts } from '../scripts/content/birdFacts';
import { PROJECT_DIRECTORIES } from '../scripts/content/projectDirectories';

export function readCatalogFacts(): BirdFacts[] {
  return readBirdFacts(PROJECT_DIRECTORIES.contentDirectory);
}
