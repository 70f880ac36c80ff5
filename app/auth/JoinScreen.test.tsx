import { act, screen } from '@testing-library/react-native';

import { INVITE_CODE, SIGN_IN_CODE } from '@/dev/api/accountFixtures';
import { ProblemError } from '@/dev/api/route';
import { pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

const INVITE_LINK = `jornada://join/${INVITE_CODE}`;

const findCodeInput = () => screen.findByLabelText('Invite code');

describe('typed code', () => {
  it('joins and opens the workday, whatever its case and hyphens', async () => {
    const { user } = await renderApp({ role: 'noCompany', screen: 'Join' });

    await user.paste(await findCodeInput(), 'k7m-2qx');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it.each([
    [400, 'inviteCodeInvalid', /invite code isn't right/],
    [410, 'inviteCodeExpired', /expired or was already used/],
    [402, 'workerLimitReached', /no room for another worker/],
    [429, 'rateLimited', /Too many attempts/],
  ])('explains %i %s', async (status, code, expected) => {
    const { api, user } = await renderApp({ role: 'noCompany', screen: 'Join' });
    api.failRoute('post', '/join', new ProblemError(status, code));

    await user.paste(await findCodeInput(), INVITE_CODE);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('invite link', () => {
  function launchFromLink(role) {
    const services = createTestServices();
    services.linking.initialUrl = INVITE_LINK;
    return renderApp({ role, services });
  }

  it('fills in the code at a cold start', async () => {
    await launchFromLink('noCompany');

    expect(await findCodeInput()).toHaveDisplayValue(INVITE_CODE);
  });

  it('fills in the code while the app runs', async () => {
    const { services } = await renderApp({ role: 'noCompany', screen: 'Join' });

    await act(() => services.linking.emitUrl(INVITE_LINK));

    expect(await findCodeInput()).toHaveDisplayValue(INVITE_CODE);
  });

  it('keeps the code through a sign-in', async () => {
    const { user } = await launchFromLink('signedOut');

    await pressButton('Get started');
    await user.paste(screen.getByLabelText('Email'), 'mateo@example.com');
    await pressButton('Send code');
    await user.paste(await screen.findByLabelText('Sign-in code'), SIGN_IN_CODE);

    expect(await findCodeInput()).toHaveDisplayValue(INVITE_CODE);
  });

  it('does not join without a tap', async () => {
    const { api } = await launchFromLink('noCompany');
    await findCodeInput();

    expect(api.getRequests('post', '/join')).toEqual([]);
  });

  it('joins after a tap', async () => {
    await launchFromLink('noCompany');

    await pressButton('Join company');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('tells a member that they already have a company', async () => {
    await launchFromLink('worker');

    expect(await screen.findByText(/You already belong to a company/)).toBeOnTheScreen();
  });
});
