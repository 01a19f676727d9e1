import { z } from 'zod/v3';

export const MAX_LIST_NAME_LENGTH = 60;

export const birdListSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  /** May include birds that are not playable in the current edition. */
  birdIds: z.array(z.string()),
});

export type BirdList = z.infer<typeof birdListSchema>;

export function upsertBirdList(lists: readonly BirdList[], list: BirdList): BirdList[] {
  if (!lists.some(({ id }) => id === list.id)) return [...lists, list];
  return lists.map((existing) => (existing.id === list.id ? list : existing));
}

export function toggleBirdId(birdIds: readonly string[], birdId: string): string[] {
  return birdIds.includes(birdId) ? birdIds.filter((id) => id !== birdId) : [...birdIds, birdId];
}
