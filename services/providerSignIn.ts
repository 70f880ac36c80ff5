import type { AuthProvider } from '@/types/api.gen';

export interface ProviderSignIn {
  /** Opens the provider's sign-in page and returns an ID token that carries `nonce`, or null if the user cancels. */
  requestIdToken(provider: AuthProvider, nonce: string): Promise<string | null>;
}
