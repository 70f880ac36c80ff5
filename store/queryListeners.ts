import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import { isRetryableError } from '@/services/api/apiError';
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

    return () => {
      appStateSubscription.remove();
      unsubscribeConnectivity();
      stopRetries();
    };
  });
}

function selectNeedsRetry({ api }: RootState): boolean {
  return api.config.focused && Object.values(api.queries).some((entry) => isRetryableError(entry?.error));
}

function startRetries(store: AppStore, refetchQueries: () => void): () => void {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    if (!selectNeedsRetry(store.getState())) {
      clearTimeout(retryTimer);
      retryTimer = undefined;
      failureCount = 0;
      return;
    }
    retryTimer ??= setTimeout(runRetry, calculateRetryDelayMs(++failureCount, MAX_RETRY_DELAY_MS));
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
