import { screen } from '@testing-library/react-native';

import { buildAccount, buildMembership, WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { buildItinerary, buildStop } from '@/dev/api/planningFixtures';
import { TODAY, TOMORROW } from '@/dev/testing/clock';
import { pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';

function renderRoutes(states) {
  const stops = states.map((state, index) => buildStop({ id: `stop-${index}`, state }));
  return renderApp({ screen: 'Routes', data: { itineraries: [buildItinerary({ date: TODAY, stops })] } });
}

it("shows the progress of today's itinerary", async () => {
  await renderRoutes(['done', 'pending', 'pending', 'pending']);

  expect(await screen.findByRole('progressbar', { name: '1 of 4 done' })).toHaveAccessibilityValue({ now: 25 });
});

it.each([
  [['failed', 'late'], '1 late'],
  [['done', 'missed'], '1 missed'],
  [['done', 'done'], 'Finished'],
])('labels an itinerary with the states %j as "%s"', async (states, expected) => {
  await renderRoutes(states);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('names a later date once in Spanish', async () => {
  const account = buildAccount({ role: 'admin' });
  account.user.language = 'es';
  const { user } = await renderApp({ screen: 'Routes', data: { account } });

  await user.press(await screen.findByLabelText('Día siguiente'));
  await user.press(screen.getByLabelText('Día siguiente'));

  expect(screen.getByText(/^\S+ \d+ \S+$/)).toBeOnTheScreen();
});

it('lists a late itinerary before the others', async () => {
  const members = ['Ana', 'Zoe'].map((name) => buildMembership({ id: name, displayName: name }));
  const itineraries = [
    buildItinerary({ membershipId: 'Ana', date: TODAY, stops: [buildStop()] }),
    buildItinerary({ membershipId: 'Zoe', date: TODAY, stops: [buildStop({ state: 'late' })] }),
  ];
  await renderApp({ screen: 'Routes', data: { members, itineraries } });

  const names = await screen.findAllByText(/^(Ana|Zoe)$/);

  expect(names.map(({ props }) => props.children)).toEqual(['Zoe', 'Ana']);
});

it('opens the planner for the worker and the chosen date', async () => {
  const { user, navigation } = await renderRoutes(['pending']);

  await pressButton('Next day');
  await user.press(await screen.findByText('Plan route'));

  await screen.findByText('No stops yet');
  expect(navigation.getCurrentRoute().params).toEqual({
    membershipId: WORKER_MEMBERSHIP_ID,
    date: TOMORROW,
  });
});

it('offers an invite when the company has no workers', async () => {
  await renderApp({ screen: 'Routes', data: { members: [] } });

  expect(await screen.findByRole('button', { name: 'Invite worker' })).toBeOnTheScreen();
});

it('requests no itineraries on the Free plan', async () => {
  const { api } = await renderApp({ screen: 'Routes', plan: 'free' });

  expect(screen.getByRole('heading', { name: 'Routes' })).toBeOnTheScreen();
  expect(api.getRequests('get', '/itineraries')).toEqual([]);
});
