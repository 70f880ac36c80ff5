import { screen } from '@testing-library/react-native';

import { ProblemError } from '@/dev/api/route';
import { pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';

const google = {
  id: 'google',
  name: 'Google',
  issuer: 'https://issuer.test',
  clientId: 'client',
  redirectUri: 'jornada://oauth',
};

function renderSignIn(authProviders = []) {
  return renderApp({ role: 'signedOut', screen: 'SignIn', data: { authProviders } });
}

async function submitEmail(user, email) {
  await user.paste(screen.getByLabelText('Email'), email);
  await pressButton('Send code');
}

describe('email', () => {
  it("requests a code for the trimmed address in the phone's language", async () => {
    const { api, user } = await renderSignIn();

    await submitEmail(user, ' ana@example.com ');

    expect(await screen.findByText(/We sent a code to ana@example.com/)).toBeOnTheScreen();
    expect(api.getRequests('post', '/auth/code')[0].body).toEqual({ email: 'ana@example.com', language: 'en' });
  });

  it.each([
    ['', 'Enter your email'],
    ['ana@example', 'Enter an email like name@example.com'],
  ])('refuses %j beside the field', async (email, expected) => {
    const { user } = await renderSignIn();

    await submitEmail(user, email);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('keeps the address when the server is unreachable', async () => {
    const { api, user } = await renderSignIn();
    api.isReachable = false;

    await submitEmail(user, 'ana@example.com');

    expect(await screen.findByText(/Can't reach server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
  });
});

describe('providers', () => {
  it.each([
    [0, []],
    [1, [google]],
  ])('shows a button for each of %i configured providers', async (expectedCount, providers) => {
    await renderSignIn(providers);

    expect(screen.queryAllByRole('button', { name: /Continue with/ })).toHaveLength(expectedCount);
  });

  it("signs in with an ID token that carries the server's nonce", async () => {
    const { api } = await renderSignIn([google]);

    await pressButton('Continue with Google');

    expect(await screen.findByText('How will you use Jornada?')).toBeOnTheScreen();
    expect(api.getRequests('post', '/auth/provider')[0].body).toMatchObject({
      providerId: 'google',
      idToken: 'google:server-nonce',
      nonce: 'server-nonce',
    });
  });

  it('stays on Sign in when the user cancels', async () => {
    const { api, services } = await renderSignIn([google]);
    jest.spyOn(services.providerSignIn, 'requestIdToken').mockResolvedValue(null);

    await pressButton('Continue with Google');

    expect(await screen.findByRole('button', { name: 'Continue with Google', disabled: false })).toBeOnTheScreen();
    expect(api.getRequests('post', '/auth/provider')).toEqual([]);
  });

  it('explains an unverified email', async () => {
    const { api } = await renderSignIn([google]);
    api.failRoute('post', '/auth/provider', new ProblemError(400, 'providerEmailUnverified'));

    await pressButton('Continue with Google');

    expect(await screen.findByText(/email isn't verified/)).toBeOnTheScreen();
  });
});
