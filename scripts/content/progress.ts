import pMap from 'p-map';
import { getErrorMessage } from './errors';

export type ProgressListener = (completedCount: number, totalCount: number) => void;

type Success<Item, Value> = { item: Item; value: Value };
type Failure<Item> = { item: Item; message: string };

/** Runs `task` for every item, also after a failure. Both result lists keep the order of `items`. */
export async function settleWithProgress<Item, Value>(
  items: Item[],
  task: (item: Item) => Promise<Value>,
  { concurrency, onProgress }: { concurrency: number; onProgress?: ProgressListener },
): Promise<{ successes: Success<Item, Value>[]; failures: Failure<Item>[] }> {
  let completedCount = 0;
  async function settleItem(item: Item): Promise<Success<Item, Value> | Failure<Item>> {
    try {
      return { item, value: await task(item) };
    } catch (error) {
      return { item, message: getErrorMessage(error) };
    } finally {
      completedCount += 1;
      onProgress?.(completedCount, items.length);
    }
  }

  const results = await pMap(items, settleItem, { concurrency });
  return {
    successes: results.filter((result) => 'value' in result),
    failures: results.filter((result) => 'message' in result),
  };
}

/** Prints a counter that overwrites its own line on stderr. */
export function createProgressPrinter(label: string): ProgressListener {
  return (completedCount, totalCount) => {
    process.stderr.write(
      `\r${label} ${completedCount}/${totalCount}${completedCount === totalCount ? '\n' : ''}`,
    );
  };
}
