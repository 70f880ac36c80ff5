import type { Account } from '@/types/api.gen';

import type { CrashReporter } from './crashReporter';
import type { KeyValueStorage } from './storage';

const STORAGE_KEY = 'offlineCache';
const SAVE_DELAY_MS = 5_000;

// A character takes at most 3 bytes in UTF-8. Android cannot read a value over about 2 MB, and the outbox needs most
// of the 6 MB total.
export const MAX_CACHED_CHARACTERS = 500_000;

export interface CachedQuery {
  endpointName: string;
  originalArgs: unknown;
  data: unknown;
  fulfilledTimeStamp: number;
}

/** The account and its queries are one stored value, so data can never be read under another membership. */
interface StoredCache {
  appVersion: string;
  account: Account;
  queries: Record<string, CachedQuery>;
}

/** The last responses of one membership, kept across restarts. No method rejects: the app works without the cache. */
export interface OfflineCache {
  /** Reads the stored cache into memory and returns its account. */
  loadAccount(): Promise<Account | undefined>;
  getQueries(): Readonly<Record<string, CachedQuery>>;
  /** Replaces the account, adds `queries` by cache key, and schedules a save. */
  updateEntries(account: Account, queries: Record<string, CachedQuery>): void;
  saveEntries(): Promise<void>;
  clearEntries(): Promise<void>;
}

export function createOfflineCache(
  storage: KeyValueStorage,
  crashReporter: CrashReporter,
  appVersion: string,
): OfflineCache {
  let cache: StoredCache | undefined;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function reportError(error: unknown): void {
    crashReporter.recordError(error, 'offlineCache');
  }

  function cancelSave(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
  }

  async function saveEntries(): Promise<void> {
    cancelSave();
    if (!cache) return;
    cache.queries = selectNewestQueries(cache.queries);
    await storage.setItem(STORAGE_KEY, JSON.stringify(cache)).catch(reportError);
  }

  return {
    async loadAccount() {
      try {
        const stored = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null') as StoredCache | null;
        // Another version may shape query data differently. Its account stays, so that a worker can work offline.
        if (stored) cache = stored.appVersion === appVersion ? stored : { ...stored, appVersion, queries: {} };
      } catch (error) {
        reportError(error);
      }
      return cache?.account;
    },
    getQueries: () => cache?.queries ?? {},
    updateEntries(account, queries) {
      cache = { appVersion, account, queries: { ...cache?.queries, ...queries } };
      saveTimer ??= setTimeout(() => void saveEntries(), SAVE_DELAY_MS);
    },
    saveEntries,
    async clearEntries() {
      cancelSave();
      cache = undefined;
      await storage.removeItem(STORAGE_KEY).catch(reportError);
    },
  };
}

/** Returns the newest queries that fit in MAX_CACHED_CHARACTERS. A query that does not fit displaces no other. */
function selectNewestQueries(queries: Record<string, CachedQuery>): Record<string, CachedQuery> {
  const newestFirst = Object.entries(queries).sort(([, a], [, b]) => b.fulfilledTimeStamp - a.fulfilledTimeStamp);
  const selected: Record<string, CachedQuery> = {};
  let remainingCharacters = MAX_CACHED_CHARACTERS;
  for (const [cacheKey, query] of newestFirst) {
    const characterCount = JSON.stringify([cacheKey, query]).length;
    if (characterCount > remainingCharacters) continue;
    selected[cacheKey] = query;
    remainingCharacters -= characterCount;
  }
  return selected;
}
