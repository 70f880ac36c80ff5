import { screen, waitFor } from '@testing-library/react-native';

import { WORKER_MEMBERSHIP_ID as membershipId } from '@/dev/api/accountFixtures';
import { buildAlert, buildMap, buildMapWorker } from '@/dev/api/mapFixtures';
import { buildItinerary, buildStop } from '@/dev/api/planningFixtures';
import { TODAY } from '@/dev/testing/clock';
import { renderApp } from '@/dev/testing/renderApp';

const date = TODAY;
const stop = buildStop();

const ACCOUNT_SCREENS = ['Settings', 'Help', 'Privacy', 'About', 'DeleteAccount'];
const ADMIN_TABS = ['Routes', 'Places', 'Map', 'Team', 'Alerts'];
const ADMIN_SCREENS = [
  'WorkerDetail',
  'History',
  'PlaceEditor',
  'RoutePlanner',
  'Import',
  'Timesheets',
  'MemberTimesheet',
  'ShiftEditor',
  'Plan',
  'Support',
];

const SCREENS_BY_ROLE = {
  signedOut: ['Welcome', 'SignIn', 'Code'],
  noCompany: ['CompanyChoice', 'CompanySetup', 'Join', ...ACCOUNT_SCREENS],
  admin: [...ADMIN_TABS, ...ADMIN_SCREENS, ...ACCOUNT_SCREENS],
  worker: ['MyHours', 'Today', 'Profile', 'LocationDisclosure', 'StopDetail', 'History', ...ACCOUNT_SCREENS],
};

const PARAMS_BY_SCREEN = {
  Code: { email: 'ana@example.com' },
  Import: { kind: 'stops', date },
  MemberTimesheet: { membershipId, from: date, to: date },
  RoutePlanner: { membershipId, date },
  ShiftEditor: { membershipId },
  StopDetail: { stopId: stop.id, date },
  WorkerDetail: { membershipId },
};

function buildData() {
  return {
    alerts: [buildAlert()],
    itineraries: [buildItinerary({ date, stops: [stop] })],
    map: buildMap({ workers: [buildMapWorker()], places: [stop.place] }),
    places: [stop.place],
  };
}

describe.each(Object.entries(SCREENS_BY_ROLE))('%s', (role, screenNames) => {
  it('has exactly its screens', async () => {
    const { navigation } = await renderApp({ role });

    const { routeNames, routes } = navigation.getRootState();
    const [homeName, ...pushedNames] = routeNames;
    expect([...(routes[0].state?.routeNames ?? [homeName]), ...pushedNames]).toEqual(screenNames);
  });

  it.each(screenNames)('renders %s with a name on every button', async (name) => {
    const { navigation } = await renderApp({ role, screen: name, params: PARAMS_BY_SCREEN[name], data: buildData() });
    await waitFor(() => expect(screen.queryAllByRole('progressbar', { name: 'Loading' })).toHaveLength(0));

    expect(navigation.getCurrentRoute().name).toBe(name);
    expect(screen.queryAllByRole('button', { name: /\S/ })).toHaveLength(screen.getAllByRole('button').length);
  });
});
