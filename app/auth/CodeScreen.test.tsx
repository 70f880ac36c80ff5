import { screen } from '@testing-library/react-native';

import { SESSION_TOKEN, SIGN_IN_CODE } from '@/dev/api/accountFixtures';
import { ProblemError } from '@/dev/api/route';
import { advanceTime } from '@/dev/testing/clock';
import { pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';

function renderCode() {
  return renderApp({ role: 'signedOut', screen: 'Code', params: { email: 'ana@example.com' } });
}

const getCodeInput = () => screen.getByLabelText('Sign-in code');

it('signs in on the last digit', async () => {
  const { user } = await renderCode();

  await user.paste(getCodeInput(), SIGN_IN_CODE);

  expect(await screen.findByText('How will you use Jornada?')).toBeOnTheScreen();
});

it('keeps the session token in secure storage', async () => {
  const { services, user } = await renderCode();

  await user.paste(getCodeInput(), SIGN_IN_CODE);

  expect([...services.secureStorage.items.values()]).toEqual([SESSION_TOKEN]);
});

it('clears a wrong code and says so', async () => {
  const { user } = await renderCode();

  await user.paste(getCodeInput(), '000000');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('');
});

it('says when a code has expired', async () => {
  const { api, user } = await renderCode();
  api.failRoute('post', '/auth/verify', new ProblemError(410, 'signInCodeExpired'));

  await user.paste(getCodeInput(), SIGN_IN_CODE);

  expect(await screen.findByText('That code has expired. Ask for a new one.')).toBeOnTheScreen();
});

it('keeps the code for another try when the server is unreachable', async () => {
  const { api, user } = await renderCode();
  api.isReachable = false;
  await user.paste(getCodeInput(), SIGN_IN_CODE);
  await screen.findByText(/Can't reach server/);
  api.isReachable = true;

  await pressButton('Sign in');

  expect(await screen.findByText('How will you use Jornada?')).toBeOnTheScreen();
});

it('sends a new code after the countdown', async () => {
  const { api } = await renderCode();
  await advanceTime(30_000);

  await pressButton('Send a new code');

  expect(await screen.findByText('Send a new code in 30 s')).toBeOnTheScreen();
  expect(api.getRequests('post', '/auth/code')).toHaveLength(1);
});
