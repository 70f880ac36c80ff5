import { setAppState } from '@/dev/testing/appState';
import { createTestServices } from '@/dev/testing/testServices';
import { ApiError } from '@/services/api/apiError';

import { billingApi } from './billingApi';
import { createStore } from './createStore';
import { startQueryListeners } from './queryListeners';

let stopListeners;

/** Subscribes to a query whose requests fail with `failure`. The first request is not counted. */
async function startFailingQuery(failure = { code: 'serverUnreachable' }) {
  const services = createTestServices();
  const sendRequest = jest.spyOn(services.apiClient, 'sendRequest').mockRejectedValue(new ApiError(failure));
  const store = createStore(services);
  stopListeners = startQueryListeners(store, services.connectivity);
  await store.dispatch(billingApi.endpoints.listPlans.initiate());
  sendRequest.mockClear();
  return { connectivity: services.connectivity, sendRequest, store };
}

afterEach(() => {
  stopListeners();
});

it('backs off while a query keeps failing', async () => {
  const { sendRequest } = await startFailingQuery();

  await jest.advanceTimersByTimeAsync(15_100);

  // The delays are between half and all of 1, 2, 4, 8 and 16 s.
  expect(sendRequest).toHaveBeenCalledTimes(4);
});

it('stops retrying after a success', async () => {
  const { sendRequest } = await startFailingQuery();
  sendRequest.mockResolvedValue({ plans: [] });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('does not retry a permanent error', async () => {
  const { sendRequest } = await startFailingQuery({ code: 'notFound' });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendRequest).not.toHaveBeenCalled();
});

it('waits for Retry-After', async () => {
  const { sendRequest } = await startFailingQuery({ code: 'rateLimited', retryAfterMs: 45_000 });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('retries at once when the phone reconnects', async () => {
  const { connectivity, sendRequest } = await startFailingQuery();

  connectivity.setOnline(false);
  connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('does not retry in the background', async () => {
  const { sendRequest } = await startFailingQuery();

  await setAppState('background');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendRequest).not.toHaveBeenCalled();
});

it('retries again after Android destroyed the screens in the background and recreated them', async () => {
  const { connectivity, sendRequest, store } = await startFailingQuery();
  await setAppState('background');
  stopListeners();
  await setAppState('active');

  stopListeners = startQueryListeners(store, connectivity);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendRequest.mock.calls.length).toBeGreaterThan(1);
});
