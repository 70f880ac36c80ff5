import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import { type ApiFailure, isRetryableError } from '@/services/api/apiError';
import type { Connectivity } from '@/services/connectivity';
import { calculateRetryDelayMs } from '@/utils/backoff';

import type { AppStore } from './createStore';
import { saveOfflineCache } from './offlineCacheMiddleware';
import type { RootState } from './rootReducer';

const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Reloads the queries in use on foreground, on reconnect, and with backoff while one has failed. Saves the offline
 * cache when the app leaves the foreground. Returns the function that stops the listeners.
 */
export function startQueryListeners(store: AppStore, connectivity: Connectivity): () => void {
  return setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOffline, onOnline }) => {
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') dispatch(onFocus());
      if (status === 'background') {
        dispatch(onFocusLost());
        void store.dispatch(saveOfflineCache());
      }
    });
    const unsubscribeConnectivity = connectivity.subscribe((isOnline) => dispatch(isOnline ? onOnline() : onOffline()));
    const stopRetries = startRetries(store, () => dispatch(onOnline()));
    // Android recreates the screens around the same store, and reports `active` before they have subscribed.
    if (!store.getState().api.config.focused) dispatch(onFocus());

    return () => {
      appStateSubscription.remove();
      unsubscribeConnectivity();
      stopRetries();
    };
  });
}

/** Nothing is retried in the background, where the location task keeps the app running. */
function selectRetryableFailures({ api }: RootState): ApiFailure[] {
  if (!api.config.focused) return [];
  return Object.values(api.queries)
    .map((entry) => entry?.error as ApiFailure)
    .filter(isRetryableError);
}

function startRetries(store: AppStore, refetchQueries: () => void): () => void {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    const failures = selectRetryableFailures(store.getState());
    if (failures.length === 0) {
      clearTimeout(retryTimer);
      retryTimer = undefined;
      failureCount = 0;
    } else if (retryTimer === undefined) {
      failureCount += 1;
      const requestedDelaysMs = failures.map(({ retryAfterMs = 0 }) => retryAfterMs);
      const delayMs = Math.max(calculateRetryDelayMs(failureCount, MAX_RETRY_DELAY_MS), ...requestedDelaysMs);
      retryTimer = setTimeout(runRetry, delayMs);
    }
  }

  function runRetry(): void {
    retryTimer = undefined;
    refetchQueries();
  }

  const unsubscribe = store.subscribe(scheduleRetry);
  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
  };
}
