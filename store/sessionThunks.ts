import { selectLanguage } from '@/locales/i18n';
import type { ApiError, ApiErrorCode } from '@/services/api/apiError';
import type { AuthProvider, SignInCodeVerification } from '@/types/api.gen';

import { accountApi } from './accountApi';
import { authApi } from './authApi';
import { baseApi } from './baseApi';
import { restoreCachedQueries } from './offlineCacheMiddleware';
import type { AppThunk } from './rootReducer';
import { sessionEnded, type SessionNotice, sessionStarted } from './sessionSlice';

/** These codes show that the membership or the plan differs from the account in the session. */
const OUTDATED_ACCOUNT_CODES: ApiErrorCode[] = [
  'featureLocked',
  'historyWindowExceeded',
  'membershipRequired',
  'roleForbidden',
];

// Keeps tokens out of the Redux state.
const UNTRACKED = { track: false };

/** Resumes the stored session without a request, so the app opens offline. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { offlineCache, tokenStore, tracker }) => {
    const account = await offlineCache.loadAccount();
    // Unreadable secure storage is not a sign-out: each request reads it again.
    const token = await tokenStore.getToken().catch(() => undefined);
    if (token === null) {
      await offlineCache.clearEntries();
      dispatch(sessionEnded());
      await tracker.detachMember('signedOut');
      return;
    }
    dispatch(restoreCachedQueries());
    dispatch(sessionStarted(account));
  };
}

function startSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { offlineCache, tokenStore }) => {
    await offlineCache.clearEntries();
    await tokenStore.setToken(token);
    const { data: account } = await dispatch(
      accountApi.endpoints.getAccount.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
    dispatch(sessionStarted(account));
  };
}

export function signInWithCode(verification: SignInCodeVerification): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { token } = await dispatch(authApi.endpoints.verifySignInCode.initiate(verification, UNTRACKED)).unwrap();
    await dispatch(startSession(token));
  };
}

/** Resolves without a session if the user cancels. */
export function signInWithProvider(provider: AuthProvider): AppThunk<Promise<void>> {
  return async (dispatch, _, { i18n, providerSignIn }) => {
    const { createNonce, verifyProviderToken } = authApi.endpoints;
    const { nonce } = await dispatch(createNonce.initiate(undefined, UNTRACKED)).unwrap();
    const idToken = await providerSignIn.requestIdToken(provider, nonce);
    if (idToken === null) return;
    const verification = { providerId: provider.id, idToken, nonce, language: selectLanguage([i18n.language]) };
    const { token } = await dispatch(verifyProviderToken.initiate(verification, UNTRACKED)).unwrap();
    await dispatch(startSession(token));
  };
}

/** Ends the session on this phone. Unless the account was deleted, the outbox stays for the next sign-in. */
export function endSession(notice?: SessionNotice): AppThunk<Promise<void>> {
  return async (dispatch, _, { crashReporter, tokenStore, tracker }) => {
    await tokenStore.clearToken().catch((error) => crashReporter.recordError(error, 'clearToken'));
    dispatch(sessionEnded(notice));
    await tracker.detachMember(notice?.type === 'accountDeleted' ? 'memberRemoved' : 'signedOut');
  };
}

/** Also signs out when the server is unreachable: the phone forgets the token either way. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(authApi.endpoints.deleteSession.initiate(undefined, UNTRACKED));
    await dispatch(endSession());
  };
}

/** Reacts to an error response of any request, whether a screen or the background task sent it. */
export function handleApiError({ code }: ApiError): AppThunk {
  return (dispatch) => {
    if (code === 'unauthenticated') void dispatch(endSession({ type: 'sessionExpired' }));
    if (OUTDATED_ACCOUNT_CODES.includes(code)) dispatch(baseApi.util.invalidateTags(['Account']));
  };
}
