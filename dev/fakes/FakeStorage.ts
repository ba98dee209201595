import type { Storage } from '../../src/services/storage';

/** Android cannot read a larger row. */
const MAX_READABLE_LENGTH = 2_000_000;

/** The part of Map that the fakes use. The preview backs it with the browser's storage. */
export interface BackingMap<Value> {
  keys(): Iterable<string>;
  get(key: string): Value | undefined;
  set(key: string, value: Value): unknown;
  delete(key: string): unknown;
}

export class FakeStorage implements Storage {
  isReadable = true;
  isWritable = true;
  /** The keys of each `setMany` call. */
  readonly writtenKeys: string[][] = [];

  constructor(readonly values: BackingMap<string>) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const entries = keys.map(key => [key, this.values.get(key) ?? null] as const);
    if (
      !this.isReadable ||
      entries.some(([, value]) => value && value.length > MAX_READABLE_LENGTH)
    ) {
      throw new Error('The storage read failed.');
    }
    return Object.fromEntries(entries);
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (!this.isWritable) {
      throw new Error('The storage write failed.');
    }
    this.writtenKeys.push(Object.keys(entries));
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.values.delete(key));
  }
}
