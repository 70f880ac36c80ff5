import type {
  AuthNonce,
  AuthProviderList,
  ClientPlatform,
  ProviderTokenVerification,
  SessionToken,
  SignInCodeRequest,
  SignInCodeVerification,
} from '@/types/api.gen';

import { baseApi } from './baseApi';

const SIGN_OUT_TIMEOUT_MS = 5_000;

export const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    sendSignInCode: build.mutation<void, SignInCodeRequest>({
      query: (data) => ({ url: '/auth/code', method: 'POST', data }),
    }),
    verifySignInCode: build.mutation<SessionToken, SignInCodeVerification>({
      query: (data) => ({ url: '/auth/verify', method: 'POST', data }),
    }),
    listAuthProviders: build.query<AuthProviderList, ClientPlatform>({
      query: (platform) => ({ url: '/auth/providers', params: { platform } }),
    }),
    createNonce: build.mutation<AuthNonce, void>({
      query: () => ({ url: '/auth/nonce', method: 'POST' }),
    }),
    verifyProviderToken: build.mutation<SessionToken, ProviderTokenVerification>({
      query: (data) => ({ url: '/auth/provider', method: 'POST', data }),
    }),
    deleteSession: build.mutation<void, void>({
      query: () => ({ url: '/auth/session', method: 'DELETE', timeout: SIGN_OUT_TIMEOUT_MS }),
    }),
  }),
});

export const { useListAuthProvidersQuery, useSendSignInCodeMutation } = authApi;
