import type { z } from 'zod/v3';
import { Store } from '@/state/Store';
import type { LogError } from './errorLog';

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

type DocumentDefinition<Value> = { key: string; schema: z.ZodType<Value>; defaultValue: Value };

/** After `readFailed` nothing is written until the next start, because the stored value may be intact. */
type DocumentStatus = 'ok' | 'writeFailed' | 'readFailed';

/** One validated JSON value under one key. It is loaded once, read synchronously and written in the background. */
export class StoredDocument<Value> extends Store<Value> {
  readonly status = new Store<DocumentStatus>('ok');
  private savedValue: Value;
  private lastWrite = Promise.resolve(true);

  constructor(
    private readonly definition: DocumentDefinition<Value>,
    private readonly keyValueStore: KeyValueStore,
    private readonly logError: LogError,
  ) {
    super(definition.defaultValue);
    this.savedValue = definition.defaultValue;
  }

  /** Resolves with 'corrupt' when the stored value was moved to a backup key that ends with `now`. */
  async load(now: Date): Promise<'loaded' | 'corrupt' | 'failed'> {
    const { key, defaultValue } = this.definition;
    try {
      const json = await this.keyValueStore.getItem(key);
      if (json === null || this.applyStoredJson(json)) return 'loaded';
      await this.keyValueStore.setItem(`${key}.backup.${now.toISOString()}`, json);
      // Otherwise every start would add another backup of the same value.
      await this.keyValueStore.setItem(key, JSON.stringify(defaultValue));
      return 'corrupt';
    } catch (error) {
      this.status.setState('readFailed');
      this.logError(`Failed to load key=${key}`, error);
      return 'failed';
    }
  }

  /** Changes the value at once and saves it in the background. `status` reports a failure. */
  update(getNextValue: (value: Value) => Value): void {
    this.setState(getNextValue(this.getState()));
    void this.save();
  }

  /** Writes the current value after any earlier write has ended. Resolves with whether it is stored. */
  save(): Promise<boolean> {
    this.lastWrite = this.lastWrite.then(() => this.writeCurrentValue());
    return this.lastWrite;
  }

  private applyStoredJson(json: string): boolean {
    try {
      this.savedValue = this.definition.schema.parse(JSON.parse(json));
      this.setState(this.savedValue);
      return true;
    } catch (error) {
      this.logError(`Invalid value for key=${this.definition.key}`, error);
      return false;
    }
  }

  private async writeCurrentValue(): Promise<boolean> {
    if (this.status.getState() === 'readFailed') return false;
    const value = this.getState();
    if (value === this.savedValue && this.status.getState() === 'ok') return true;
    try {
      await this.keyValueStore.setItem(this.definition.key, JSON.stringify(value));
      this.savedValue = value;
      this.status.setState('ok');
      return true;
    } catch (error) {
      // Logging each retry would push all other entries out of the bounded log.
      if (this.status.getState() === 'ok') this.logError(`Failed to write key=${this.definition.key}`, error);
      this.status.setState('writeFailed');
      return false;
    }
  }
}
