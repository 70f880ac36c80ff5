import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAccount,
  buildCompany,
  buildMembership,
  INVITE_CODE,
  WORKER_MEMBERSHIP_ID,
} from '@/dev/api/accountFixtures';
import { ProblemError } from '@/dev/api/route';
import { findButton, pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

const UPGRADE_TITLE = 'Upgrade to add more workers';

async function renderTeam({ company = {}, invites = [] } = {}) {
  const account = { ...buildAccount({ role: 'admin' }), company: buildCompany(company) };
  const members = [...invites, buildMembership({ role: 'admin' }), buildMembership({ role: 'worker' })];
  const app = await renderApp({ screen: 'Team', data: { account, members } });
  await screen.findByText('Mateo Silva');
  return app;
}

function buildInvite(inviteExpiresAt = '2100-01-01T12:00:00Z') {
  return buildMembership({
    id: 'invite-1',
    status: 'invited',
    displayName: 'Lucía Pereira',
    inviteCode: INVITE_CODE,
    inviteExpiresAt,
  });
}

async function createInvite(user, buttonName = 'Invite worker') {
  await pressButton(buttonName);
  await user.paste(screen.getByLabelText('Name'), 'Lucía Pereira');
  await pressButton('Create invite');
}

describe('list', () => {
  it.each([
    ['free', '2 of 3 workers'],
    ['enterprise', '2 workers'],
  ])('shows the worker count on the %s plan', async (plan, expected) => {
    await renderTeam({ company: { plan, workerSeatCount: 2 } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('marks an expired invite', async () => {
    await renderTeam({ invites: [buildInvite('2020-01-01T12:00:00Z')] });

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it("opens a worker's timesheet", async () => {
    const { navigation } = await renderTeam();
    await pressButton(/Mateo Silva/);

    await pressButton('Timesheet');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'MemberTimesheet',
      params: { membershipId: WORKER_MEMBERSHIP_ID },
    });
  });

  it('searches a large team', async () => {
    const { user } = await renderTeam({ company: { workerSeatCount: 12 } });

    await user.paste(screen.getByRole('searchbox'), 'nobody');

    expect(await screen.findByText('Nobody matches that')).toBeOnTheScreen();
  });

  it('keeps search results out of the offline cache', async () => {
    const { services, user } = await renderTeam({ company: { workerSeatCount: 12 } });

    await user.paste(screen.getByRole('searchbox'), 'nobody');
    await screen.findByText('Nobody matches that');

    const cacheKeys = Object.keys(services.offlineCache.getQueries());
    expect(cacheKeys.filter((key) => key.startsWith('listMembers'))).toEqual(['listMembers({"query":""})']);
  });

  it('loads on a retry after an error', async () => {
    const services = createTestServices();
    const restoreRoute = services.api.failRoute('get', '/members', new ProblemError(400, 'invalidRequest'));
    await renderApp({ screen: 'Team', services });
    await screen.findByText("Couldn't load this");
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('Mateo Silva')).toBeOnTheScreen();
  });
});

describe('invites', () => {
  it('shares a new invite with its link', async () => {
    const { services, user } = await renderTeam();
    await createInvite(user);

    await pressButton('Share invite');

    expect(services.sharing.sharedTexts).toEqual([expect.stringContaining(`jornada://join/${INVITE_CODE}`)]);
  });

  it('copies the code of a pending invite', async () => {
    const { services } = await renderTeam({ invites: [buildInvite()] });
    await pressButton(/Lucía Pereira/);

    await pressButton('Copy code');

    expect(services.sharing.copiedTexts).toEqual([INVITE_CODE]);
  });

  it('revokes an invite', async () => {
    await renderTeam({ invites: [buildInvite()] });
    await pressButton(/Lucía Pereira/);

    await pressButton('Revoke invite');
    await pressButton('Revoke');

    await waitFor(() => expect(screen.queryByText('Lucía Pereira')).not.toBeOnTheScreen());
  });

  it('replaces an expired invite with a new one', async () => {
    const expiredInvite = buildInvite('2020-01-01T12:00:00Z');
    const { api } = await renderTeam({ invites: [expiredInvite] });
    await pressButton(/Lucía Pereira/);

    await pressButton('Create new code');
    await pressButton('Create invite');

    await findButton('Share invite');
    expect(api.data.members.filter(({ status }) => status === 'invited')).toMatchObject([
      { displayName: 'Lucía Pereira', id: expect.not.stringMatching(expiredInvite.id) },
    ]);
  });

  it('keeps the name when the server is unreachable', async () => {
    const { api, user } = await renderTeam();
    api.isReachable = false;

    await createInvite(user);

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lucía Pereira');
  });

  it('opens the form for the isInviting parameter', async () => {
    await renderApp({ screen: 'Team', params: { isInviting: true } });

    expect(await screen.findByRole('button', { name: 'Create invite' })).toBeOnTheScreen();
  });
});

describe('worker limit', () => {
  const fullCompany = { plan: 'free', workerSeatCount: 3 };

  it('blocks a fourth invite on Free with a prompt', async () => {
    await renderTeam({ company: fullCompany });

    await pressButton('Invite worker');

    expect(screen.getByText(UPGRADE_TITLE)).toBeOnTheScreen();
  });

  it('leads from the prompt to Plan', async () => {
    const { navigation } = await renderTeam({ company: fullCompany });
    await pressButton('Invite worker');

    await pressButton('See plans');

    expect(navigation.getCurrentRoute().name).toBe('Plan');
  });

  it('shows the prompt when another admin took the last seat', async () => {
    const { api, user } = await renderTeam({ company: { plan: 'free' } });
    api.failRoute('post', '/invites', new ProblemError(402, 'workerLimitReached', { limit: 3 }));

    await createInvite(user);

    expect(await screen.findByText(UPGRADE_TITLE)).toBeOnTheScreen();
  });

  it('does not apply to administrators', async () => {
    const { api, user } = await renderTeam({ company: fullCompany });

    await createInvite(user, 'Invite administrator');

    await screen.findByRole('button', { name: 'Share invite' });
    expect(api.getRequests('post', '/invites')[0].body.role).toBe('admin');
  });
});

describe('removal', () => {
  async function openConfirmation() {
    const app = await renderTeam();
    await pressButton(/Mateo Silva/);
    await pressButton('Remove from team');
    return app;
  }

  it('removes a worker after a confirmation', async () => {
    const { api } = await openConfirmation();

    await pressButton('Remove');

    expect(await screen.findByText('Mateo Silva was removed')).toBeOnTheScreen();
    expect(api.data.members.map(({ id }) => id)).not.toContain(WORKER_MEMBERSHIP_ID);
  });

  it('keeps the worker when the admin cancels', async () => {
    const { api } = await openConfirmation();

    await pressButton('Cancel');

    expect(api.getRequests('delete', '/members/{membershipId}')).toEqual([]);
  });
});
