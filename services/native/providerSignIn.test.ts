import { createHash } from 'node:crypto';

import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createNativeProviderSignIn } from './providerSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    digestStringAsync: async (_, text) => createHash('sha256').update(text).digest('base64'),
  };
});
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  fetchDiscoveryAsync: async (issuer) => ({ authorizationEndpoint: `${issuer}/authorize` }),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
}));

const provider = {
  id: 'test',
  name: 'Test',
  issuer: 'https://issuer.test',
  clientId: 'client',
  redirectUri: 'jornada://oauth',
};

function redirectWith(parameters) {
  openAuthSessionAsync.mockImplementation(async (url) => {
    const query = new URLSearchParams({ state: new URL(url).searchParams.get('state'), ...parameters });
    return { type: 'success', url: `jornada://oauth?${query}` };
  });
}

function requestIdToken() {
  return createNativeProviderSignIn().requestIdToken(provider, 'server-nonce');
}

function getAuthorizationParameter(name) {
  return new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get(name);
}

it('returns the ID token of the code exchange', async () => {
  redirectWith({ code: 'authorization-code' });

  expect(await requestIdToken()).toBe('id-token');
});

it("sends the server's nonce", async () => {
  redirectWith({ code: 'authorization-code' });

  await requestIdToken();

  expect(getAuthorizationParameter('nonce')).toBe('server-nonce');
});

it('proves the PKCE challenge in the code exchange', async () => {
  redirectWith({ code: 'authorization-code' });

  await requestIdToken();

  const verifier = exchangeCodeAsync.mock.lastCall[0].extraParams.code_verifier;
  expect(getAuthorizationParameter('code_challenge')).toBe(createHash('sha256').update(verifier).digest('base64url'));
});

it('returns null when the user closes the browser', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await requestIdToken()).toBeNull();
});

it('returns null when the user declines consent', async () => {
  redirectWith({ error: 'access_denied' });

  expect(await requestIdToken()).toBeNull();
});

it('rejects a redirect with the state of another request', async () => {
  redirectWith({ code: 'authorization-code', state: 'other' });

  await expect(requestIdToken()).rejects.toThrow('state_mismatch');
});
