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

  async deleteAllDocuments(): Promise<void> {
    await this.waitForWrites();
    this.unsavedValues.clear();
    await Promise.all((await this.listNames()).map((name) => this.deleteDocument(name)));
  }

  waitForWrites(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  private enqueueWrite(name: string, value: string | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!(await this.tryWrite(name, value))) return;
      for (const [unsavedName, unsavedValue] of [...this.unsavedValues]) {
        if (!(await this.tryWrite(unsavedName, unsavedValue))) return;
      }
    });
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
