import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { buildAccount, buildCompany } from '@/dev/api/accountFixtures';
import { ProblemError } from '@/dev/api/route';
import { pressButton, pressControl } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';
import { createUnavailableBilling } from '@/services/native/billing';

async function renderPlan({ company = { plan: 'free' }, services = createTestServices() } = {}) {
  const account = { ...buildAccount({ role: 'admin' }), company: buildCompany(company) };
  const app = await renderApp({ screen: 'Plan', data: { account }, services });
  await screen.findByRole('link', { name: 'Terms' });
  return app;
}

const getCurrentPlan = () => screen.getByLabelText('Current plan');

it('shows the current plan with its limits', async () => {
  await renderPlan();

  expect(getCurrentPlan()).toHaveTextContent(/^Free.*1 of 3 workers · 1 day of history/);
});

it('shows the price, period and renewal terms that the stores require', async () => {
  await renderPlan();

  expect(screen.getByText('$29 / month')).toBeOnTheScreen();
  expect(screen.getByText(/Renews every month until you cancel/)).toBeOnTheScreen();
});

it("opens the terms on the server in the user's language", async () => {
  const { services } = await renderPlan();

  await pressControl('link', 'Terms');

  expect(services.linking.openedUrls).toEqual(['https://api.jornada.test/terms?lang=en']);
});

it('says when a paid plan ended', async () => {
  await renderPlan({ company: { plan: 'free', planExpiresAt: '2026-03-05T15:00:00Z' } });

  expect(screen.getByText(/Your paid plan ended on 5 Mar 2026/)).toBeOnTheScreen();
});

describe('purchase', () => {
  it('changes the plan to Pro', async () => {
    await renderPlan();

    await pressButton('Upgrade to Pro');

    await waitFor(() => expect(getCurrentPlan()).toHaveTextContent(/^Pro/));
  });

  it('removes the ads', async () => {
    const { user } = await renderApp({ screen: 'Team', plan: 'free' });
    await user.press(await screen.findByText('Ad'));
    await screen.findByRole('link', { name: 'Terms' });

    await pressButton('Upgrade to Pro');
    await screen.findByText("You're on Pro now");
    await pressButton('Back');

    expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
  });

  it('changes the plan to Enterprise', async () => {
    await renderPlan();
    await pressButton(/Enterprise/);

    await pressButton('Upgrade to Enterprise');

    await waitFor(() => expect(getCurrentPlan()).toHaveTextContent(/^Enterprise/));
  });

  it('shows progress while the store is slow', async () => {
    const { services } = await renderPlan();
    jest.spyOn(services.billing, 'purchasePlan').mockReturnValue(new Promise(() => {}));

    await pressButton('Upgrade to Pro');

    expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeBusy();
  });

  it.each([
    ['cancel', /Purchase cancelled/],
    ['failure', /The store couldn't complete that/],
  ])('leaves the plan unchanged after a %s', async (outcome, expected) => {
    const { services } = await renderPlan();
    services.billing.outcome = outcome;

    await pressButton('Upgrade to Pro');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(getCurrentPlan()).toHaveTextContent(/^Free/);
  });

  it('explains a receipt of another company', async () => {
    const { api } = await renderPlan();
    api.failRoute('post', '/billing/purchases', new ProblemError(409, 'receiptAlreadyUsed'));

    await pressButton('Upgrade to Pro');

    expect(await screen.findByText('That subscription belongs to another company.')).toBeOnTheScreen();
  });

  it('applies by itself if the server was unreachable after the payment', async () => {
    const { api } = await renderPlan();
    api.isReachable = false;
    await pressButton('Upgrade to Pro');
    await screen.findByText(/Your purchase went through/);

    api.isReachable = true;

    await waitFor(() => expect(getCurrentPlan()).toHaveTextContent(/^Pro/));
  });
});

describe('restore', () => {
  it("applies the store account's subscription", async () => {
    const { services } = await renderPlan();
    jest.spyOn(services.billing, 'restorePurchases').mockResolvedValue({ plan: 'pro', receipt: 'sandbox-1' });

    await pressButton('Restore purchases');

    await waitFor(() => expect(getCurrentPlan()).toHaveTextContent(/^Pro/));
  });

  it('says when there is nothing to restore', async () => {
    await renderPlan();

    await pressButton('Restore purchases');

    expect(await screen.findByText('This store account has no Jornada subscription.')).toBeOnTheScreen();
  });
});

describe('renewal of a Pro subscription', () => {
  it.each([
    ['sends the receipt when the plan has expired', 'free', -1, 1],
    ['sends the receipt when the plan expires tomorrow', 'pro', 1, 1],
    ['sends nothing early in the period', 'pro', 20, 0],
    ["never replaces the operator's Enterprise plan", 'enterprise', 1, 0],
  ])('%s', async (_, plan, remainingDays, expectedRequestCount) => {
    const services = createTestServices();
    await services.billing.purchasePlan('pro');
    const planExpiresAt = addDays(new Date(), remainingDays).toISOString();

    const { api } = await renderPlan({ company: { plan, planExpiresAt }, services });

    expect(api.getRequests('post', '/billing/purchases')).toHaveLength(expectedRequestCount);
  });
});

describe('without store billing', () => {
  const renderProductionPlan = () =>
    renderPlan({ services: createTestServices({ billing: createUnavailableBilling() }) });

  it('says so and offers no purchase', async () => {
    await renderProductionPlan();

    expect(screen.getByText(/Plans can't be bought in the app yet/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Upgrade to|Restore/ })).not.toBeOnTheScreen();
  });

  it('requests the upgrade from the operator', async () => {
    const { api } = await renderProductionPlan();

    await pressButton('Request upgrade');

    expect(await screen.findByText("Request sent. We'll write to ana@example.com.")).toBeOnTheScreen();
    expect(api.getRequests('post', '/billing/upgrade-requests')[0].body).toEqual({ plan: 'pro' });
  });
});
