import { buildAccount } from '@/dev/api/accountFixtures';
import { createFakeCrashReporter } from '@/dev/fakes/crashReporter';
import { createFakeStorage } from '@/dev/fakes/storage';

import { createOfflineCache, MAX_CACHED_CHARACTERS } from './offlineCache';

const account = buildAccount({ role: 'admin' });

function buildQuery(fulfilledTimeStamp, data = 'data') {
  return { endpointName: 'getHistory', originalArgs: {}, data, fulfilledTimeStamp };
}

function createCache(storage, appVersion = '1.0.0') {
  return createOfflineCache(storage, createFakeCrashReporter(), appVersion);
}

async function storeQueries(queries, storage = createFakeStorage()) {
  const cache = createCache(storage);
  cache.updateEntries(account, queries);
  await cache.saveEntries();
  return storage;
}

async function loadQueries(storage, appVersion?) {
  const cache = createCache(storage, appVersion);
  await cache.loadAccount();
  return cache.getQueries();
}

it('loads the queries of an earlier run', async () => {
  const queries = { history: buildQuery(1) };

  expect(await loadQueries(await storeQueries(queries))).toEqual(queries);
});

it('writes a burst of updates once', async () => {
  const storage = createFakeStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  const cache = createCache(storage);

  cache.updateEntries(account, { first: buildQuery(1) });
  cache.updateEntries(account, { second: buildQuery(2) });
  await jest.runAllTimersAsync();

  expect(setItem).toHaveBeenCalledTimes(1);
});

it('evicts the oldest queries at the size limit', async () => {
  const data = 'x'.repeat(MAX_CACHED_CHARACTERS * 0.4);
  const storage = await storeQueries({
    old: buildQuery(1, data),
    newest: buildQuery(3, data),
    newer: buildQuery(2, data),
  });

  expect(Object.keys(await loadQueries(storage))).toEqual(['newest', 'newer']);
});

it('keeps older queries when the newest alone exceeds the limit', async () => {
  const storage = await storeQueries({ small: buildQuery(1), large: buildQuery(2, 'x'.repeat(MAX_CACHED_CHARACTERS)) });

  expect(Object.keys(await loadQueries(storage))).toEqual(['small']);
});

it("stays under Android's 2 MB value limit with three-byte characters", async () => {
  const queries = Array.from({ length: 100 }, (_, index) => [`query${index}`, buildQuery(index, '東'.repeat(20_000))]);
  const storage = await storeQueries(Object.fromEntries(queries));

  expect(Buffer.byteLength(storage.items.get('offlineCache'))).toBeLessThan(2_000_000);
});

it('drops the queries of another app version', async () => {
  expect(await loadQueries(await storeQueries({ history: buildQuery(1) }), '1.1.0')).toEqual({});
});

it('keeps the account of another app version', async () => {
  expect(await createCache(await storeQueries({}), '1.1.0').loadAccount()).toEqual(account);
});

it('starts empty when the stored value is corrupt', async () => {
  const storage = createFakeStorage();
  storage.items.set('offlineCache', '{"account":');

  expect(await createCache(storage).loadAccount()).toBeUndefined();
});

it('does not reject when storage is full', async () => {
  const storage = createFakeStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  await expect(storeQueries({ history: buildQuery(1) }, storage)).resolves.toBe(storage);
});

it('cancels a scheduled save when it is cleared', async () => {
  const storage = createFakeStorage();
  const cache = createCache(storage);
  cache.updateEntries(account, { history: buildQuery(1) });

  await cache.clearEntries();
  await jest.runAllTimersAsync();

  expect(storage.items.size).toBe(0);
});
