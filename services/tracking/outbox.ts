import type { DocumentStore } from './documentStore';
import { decodeChunk, encodeChunk, type StoredChunk } from './outboxChunk';
import type { CommandEntry, OutboxEntry } from './outboxEntry';

const CHUNK_SIZE = 100;
const CHUNK_NAME_PREFIX = 'outbox/';

function getChunkIndex(sequence: number): number {
  return Math.floor(sequence / CHUNK_SIZE);
}

/**
 * The entries that the server has not acknowledged, by `sequence`. An entry's chunk follows from its sequence, so
 * there is no index document to keep consistent, and an append rewrites one chunk whatever the backlog. Chunks are
 * read from storage when they are first needed.
 */
export class Outbox {
  /** Both cover the chunks read so far. `loadBacklog` reads the rest. */
  pointCount = 0;
  commands: CommandEntry[] = [];

  /** In ascending order of index. A chunk that has not been read yet is null. */
  private readonly chunks: Map<number, OutboxEntry[] | null>;

  private constructor(
    private readonly store: DocumentStore,
    storedIndexes: number[],
  ) {
    this.chunks = new Map(storedIndexes.sort((a, b) => a - b).map((index) => [index, null]));
  }

  static async open(store: DocumentStore): Promise<Outbox> {
    const names = (await store.listNames()).filter((name) => name.startsWith(CHUNK_NAME_PREFIX));
    const storedIndexes = names.map((name) => Number(name.slice(CHUNK_NAME_PREFIX.length)));
    return new Outbox(store, storedIndexes);
  }

  get isEmpty(): boolean {
    return this.chunks.size === 0;
  }

  get hasUnreadChunks(): boolean {
    return [...this.chunks.values()].includes(null);
  }

  async loadBacklog(): Promise<void> {
    for (const index of this.chunks.keys()) await this.loadChunk(index);
  }

  /** Returns the oldest `limit` entries whose sequence is greater than `afterSequence`. */
  async readEntries(afterSequence: number, limit = Infinity): Promise<OutboxEntry[]> {
    const entries: OutboxEntry[] = [];
    for (const index of this.chunks.keys()) {
      if (entries.length >= limit) break;
      if (index < getChunkIndex(afterSequence + 1)) continue;
      if (this.chunks.get(index) === null) await this.loadChunk(index);
      entries.push(...(this.chunks.get(index) ?? []).filter(({ sequence }) => sequence > afterSequence));
    }
    return entries.slice(0, limit);
  }

  /** `entries` must follow every stored entry, and the last stored chunk must have been read. */
  appendEntries(entries: OutboxEntry[]): Promise<void> {
    this.countEntries(entries);
    return this.updateChunks(entries, (chunk, chunkEntries) => [...chunk, ...chunkEntries]);
  }

  /** `entries` must come from `readEntries`. */
  removeEntries(entries: OutboxEntry[]): Promise<void> {
    const sequences = new Set(entries.map(({ sequence }) => sequence));
    const isRetained = ({ sequence }: OutboxEntry): boolean => !sequences.has(sequence);
    this.pointCount -= entries.filter(({ type }) => type === 'point').length;
    if (!this.commands.every(isRetained)) this.commands = this.commands.filter(isRetained);
    return this.updateChunks(entries, (chunk) => chunk.filter(isRetained));
  }

  /** `updateEntry` must keep each entry's type and sequence. Every chunk must have been read. */
  updateEntries(updateEntry: (entry: OutboxEntry) => OutboxEntry): Promise<void> {
    const entries = [...this.chunks.values()].flatMap((chunk) => chunk ?? []).map(updateEntry);
    this.commands = entries.filter((entry) => entry.type !== 'point');
    return this.updateChunks(entries, (_chunk, chunkEntries) => chunkEntries);
  }

  private async loadChunk(index: number): Promise<void> {
    if (this.chunks.get(index) !== null) return;
    const storedChunk = await this.store.readDocument<StoredChunk>(CHUNK_NAME_PREFIX + index);
    // A concurrent call may have finished first.
    if (this.chunks.get(index) !== null) return;
    if (!storedChunk) return this.deleteChunk(index);
    const entries = decodeChunk(storedChunk);
    this.chunks.set(index, entries);
    this.countEntries(entries);
  }

  private deleteChunk(index: number): Promise<void> {
    this.chunks.delete(index);
    return this.store.deleteDocument(CHUNK_NAME_PREFIX + index);
  }

  private countEntries(entries: OutboxEntry[]): void {
    const commands = entries.filter((entry) => entry.type !== 'point');
    this.pointCount += entries.length - commands.length;
    if (commands.length > 0) this.commands = [...this.commands, ...commands].sort((a, b) => a.sequence - b.sequence);
  }

  /** Changes, in memory at once and then in storage, each chunk that one of `entries` belongs to. */
  private async updateChunks(
    entries: OutboxEntry[],
    updateChunk: (chunk: OutboxEntry[], chunkEntries: OutboxEntry[]) => OutboxEntry[],
  ): Promise<void> {
    const indexes = new Set(entries.map(({ sequence }) => getChunkIndex(sequence)));
    const writes = [...indexes].map((index) => {
      const chunkEntries = entries.filter(({ sequence }) => getChunkIndex(sequence) === index);
      const chunk = updateChunk(this.chunks.get(index) ?? [], chunkEntries);
      if (chunk.length === 0) return this.deleteChunk(index);
      this.chunks.set(index, chunk);
      return this.store.writeDocument(CHUNK_NAME_PREFIX + index, encodeChunk(chunk));
    });
    await Promise.all(writes);
  }
}
