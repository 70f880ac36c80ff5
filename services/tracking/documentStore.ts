import { Mutex } from 'async-mutex';

import type { CrashReporter } from '../crashReporter';
import type { KeyValueStorage } from '../storage';

/** `v1` is the format version of every value under this prefix. A new format takes a new prefix and migrates. */
export const STORAGE_PREFIX = 'tracking/v1/';

/**
 * The JSON documents of one membership. Writes reach storage one at a time, in the order of the calls. A write that
 * fails, as it does when the phone is full, stays in memory and is repeated after the next write that succeeds.
 */
export class DocumentStore {
  private readonly keyPrefix: string;
  private readonly mutex = new Mutex();
  private readonly unsavedValues = new Map<string, string | null>();
  private hasReportedWriteFailure = false;
  private isDeleted = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly crashReporter: CrashReporter,
    membershipId: string,
  ) {
    this.keyPrefix = `${STORAGE_PREFIX}${membershipId}/`;
  }

  get hasUnsavedDocuments(): boolean {
    return this.unsavedValues.size > 0;
  }

  async listNames(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.keyPrefix)).map((key) => key.slice(this.keyPrefix.length));
  }

  /** Returns null for a missing or corrupt document. Rejects when storage cannot be read. */
  async readDocument<Document>(name: string): Promise<Document | null> {
    const value = await this.storage.getItem(this.keyPrefix + name);
    try {
      return value === null ? null : (JSON.parse(value) as Document);
    } catch {
      // The parser's own message can quote coordinates.
      this.crashReporter.recordError(new Error(`document ${name} is not valid JSON`), 'readDocument');
      return null;
    }
  }

  /** Never rejects. */
  writeDocument(name: string, document: unknown): Promise<void> {
    return this.enqueueWrite(name, JSON.stringify(document));
  }

  /** Never rejects. */
  deleteDocument(name: string): Promise<void> {
    return this.enqueueWrite(name, null);
  }

  /** Later writes, such as those of a request that is still running, are ignored. */
  deleteAllDocuments(): Promise<void> {
    this.isDeleted = true;
    return this.mutex.runExclusive(async () => {
      this.unsavedValues.clear();
      for (const name of await this.listNames()) await this.tryWrite(name, null);
    });
  }

  /** Waits for the queued writes and repeats the failed ones. Never rejects. */
  flushWrites(): Promise<void> {
    return this.mutex.runExclusive(() => this.writeUnsavedValues());
  }

  private async enqueueWrite(name: string, value: string | null): Promise<void> {
    if (this.isDeleted) return;
    await this.mutex.runExclusive(async () => {
      if (await this.tryWrite(name, value)) await this.writeUnsavedValues();
    });
  }

  private async writeUnsavedValues(): Promise<void> {
    for (const [name, value] of [...this.unsavedValues]) {
      if (!(await this.tryWrite(name, value))) return;
    }
  }

  private async tryWrite(name: string, value: string | null): Promise<boolean> {
    const key = this.keyPrefix + name;
    try {
      await (value === null ? this.storage.removeItem(key) : this.storage.setItem(key, value));
      this.unsavedValues.delete(name);
      return true;
    } catch (error) {
      if (!this.hasReportedWriteFailure) this.crashReporter.recordError(error, 'writeDocument');
      this.hasReportedWriteFailure = true;
      this.unsavedValues.set(name, value);
      return false;
    }
  }
}
