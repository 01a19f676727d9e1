import type { KeyValueStore } from '@/storage/StoredDocument';

export class FakeKeyValueStore implements KeyValueStore {
  readonly values: Map<string, string>;
  readonly unreadableKeys = new Set<string>();
  shouldFailWrite: (key: string) => boolean = () => false;
  /** The content after each successful write: what a process killed at that point leaves behind. */
  readonly snapshots: Map<string, string>[] = [];

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) throw new Error(`Injected read failure for key=${key}`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.shouldFailWrite(key)) throw new Error(`Injected write failure for key=${key}`);
    this.values.set(key, value);
    this.snapshots.push(new Map(this.values));
  }
}
