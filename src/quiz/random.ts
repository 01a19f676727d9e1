/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

/** Returns up to `count` distinct items in random order. */
export function sampleItems<Item>(items: readonly Item[], count: number, random: RandomSource): Item[] {
  const remaining = [...items];
  const sample: Item[] = [];
  while (sample.length < count && remaining.length > 0) {
    sample.push(...remaining.splice(Math.floor(random() * remaining.length), 1));
  }
  return sample;
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return sampleItems(items, items.length, random);
}

/** Returns an id of lowercase letters and digits that is unique on this device. */
export function createId(now: Date, random: RandomSource): string {
  return now.getTime().toString(36) + random().toString(36).slice(2, 8);
}
