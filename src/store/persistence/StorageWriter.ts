import type { Storage } from '../../services/storage';
import type { WriteStatus } from './slice';

/** Writes changes in order. Changes that are queued together are stored in one transaction. */
export class StorageWriter {
  /** Storage key to its latest value; undefined removes the key. */
  private pendingValues = new Map<string, unknown>();
  private lastWrite = Promise.resolve(true);
  private status: WriteStatus = 'saved';

  constructor(
    private readonly storage: Storage,
    private readonly onStatusChange: (status: WriteStatus) => void,
  ) {}

  queueChanges(changes: [key: string, value: unknown][]): void {
    changes.forEach(([key, value]) => this.pendingValues.set(key, value));
    if (this.status === 'saved') {
      this.setStatus('saving');
    }
    this.flushChanges();
  }

  /** Resolves to whether all changes queued so far are stored. Failed changes stay queued. */
  flushChanges = (): Promise<boolean> => {
    this.lastWrite = this.lastWrite.then(() => this.writePendingValues());
    return this.lastWrite;
  };

  discardScope(scope: string): void {
    this.pendingValues = new Map(
      [...this.pendingValues].filter(([key]) => !key.startsWith(`${scope}/`)),
    );
  }

  private async writePendingValues(): Promise<boolean> {
    const changes = [...this.pendingValues];
    this.pendingValues.clear();
    try {
      await this.writeChanges(changes);
    } catch {
      this.pendingValues = new Map([...changes, ...this.pendingValues]);
      this.setStatus('failed');
      return false;
    }
    this.setStatus(this.pendingValues.size === 0 ? 'saved' : 'saving');
    return true;
  }

  private async writeChanges(changes: [string, unknown][]): Promise<void> {
    if (changes.length === 0) {
      return;
    }
    // A removal is first written as an empty value, which makes it part of the transaction.
    const entries = changes.map(([key, value]) => [key, JSON.stringify(value) ?? '']);
    await this.storage.setMany(Object.fromEntries(entries));
    const removedKeys = changes.filter(([, value]) => value === undefined).map(([key]) => key);
    if (removedKeys.length > 0) {
      await this.storage.removeMany(removedKeys);
    }
  }

  private setStatus(status: WriteStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.onStatusChange(status);
    }
  }
}
