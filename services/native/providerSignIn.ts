import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync } from 'expo-auth-session';

import type { ProviderSignIn } from '@/services/providerSignIn';

/** Runs the OpenID Connect authorization code flow with PKCE in the system browser. */
export function createNativeProviderSignIn(): ProviderSignIn {
  return {
    async requestIdToken({ id, issuer, clientId, redirectUri }, nonce) {
      const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ''));
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email', 'profile'],
        usePKCE: true,
        extraParams: { nonce },
      });

      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw new Error(`Provider ${id} refused the authorization request with ${result.error?.code}`);
      }
      if (result.type !== 'success') return null;

      const { idToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code: result.params.code, extraParams: { code_verifier: request.codeVerifier ?? '' } },
        discovery,
      );
      if (!idToken) throw new Error(`The token response of provider ${id} has no id_token`);
      return idToken;
    },
  };
}
