import type { ProviderSignIn } from '@/services/providerSignIn';

/** Returns the ID token `<provider ID>:<nonce>`. */
export function createFakeProviderSignIn(): ProviderSignIn {
  return { requestIdToken: async (provider, nonce) => `${provider.id}:${nonce}` };
}
