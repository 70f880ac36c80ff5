import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { buildMap, buildMapWorker } from '@/dev/api/mapFixtures';
import { buildItinerary, buildPlace, buildRouteCost, buildStop } from '@/dev/api/planningFixtures';
import { defineRoute, ProblemError } from '@/dev/api/route';
import { advanceTime, TODAY, TOMORROW, YESTERDAY } from '@/dev/testing/clock';
import { pressButton, pressControl } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';

const ITINERARY_PATH = '/itineraries/{membershipId}/{date}';
const SAVE_LABEL = 'Save and notify Mateo';
const places = ['Farmacia', 'Panadería', 'Óptica'].map((name, index) =>
  buildPlace({ id: name, name, lat: -34.9 + index / 100 }),
);
const [pharmacyStop, bakeryStop, opticianStop] = places.map((place, index) =>
  buildStop({ id: `stop-${index}`, place, dueAt: `${TOMORROW}T1${index}:00:00-03:00` }),
);

async function renderPlanner(overrides = {}) {
  const workers = [buildMapWorker(), buildMapWorker({ membershipId: 'lucia', displayName: 'Lucía Pereira' })];
  const itinerary = buildItinerary({ date: TOMORROW, stops: [pharmacyStop, bakeryStop], ...overrides });
  const app = await renderApp({
    screen: 'RoutePlanner',
    params: { membershipId: WORKER_MEMBERSHIP_ID, date: itinerary.date },
    data: { places: [...places], map: buildMap({ workers }), itineraries: [itinerary] },
  });
  return {
    ...app,
    getLastBody: (method, suffix = '') => app.api.getRequests(method, ITINERARY_PATH + suffix).at(-1)?.body,
  };
}

async function expectSchedule(expected) {
  const getSchedule = () =>
    screen.getAllByLabelText(/^Due time of/).map(({ props }) => props.accessibilityLabel.replace('Due time of ', ''));
  await waitFor(() => expect(getSchedule()).toEqual(expected));
}

async function removeBakery() {
  await pressButton(/Panadería Av/);
  await pressButton('Remove');
  await expectSchedule(['Farmacia: 10:00']);
}

describe('editing', () => {
  it('adds several places in the order of their selection', async () => {
    await renderPlanner({ stops: [] });

    await pressButton('Add stops');
    await pressControl('checkbox', /Óptica/);
    await pressControl('checkbox', /Farmacia/);
    await pressButton('Add 2 stops');

    await expectSchedule(['Óptica: 09:00', 'Farmacia: 09:20']);
  });

  it('saves a searched address as a place and adds it', async () => {
    const { api, user } = await renderPlanner({ stops: [] });
    api.data.addresses = [{ kind: 'address', name: 'Colonia 1680', address: 'Colonia 1680', lat: -34.8, lon: -56.1 }];

    await pressButton('Add stops');
    await user.paste(screen.getByLabelText('Search places or an address'), 'colonia');
    await pressButton(/Colonia 1680/);
    await pressButton('Add 1 stop');

    await expectSchedule(['Colonia 1680: 09:00']);
  });

  it('saves the order and instructions with the version that was edited', async () => {
    const { user, getLastBody } = await renderPlanner({ version: 7 });

    await pressButton(/Panadería Av/);
    await user.paste(screen.getByLabelText('Instructions'), 'Three boxes');
    await pressButton('Move up');
    await pressButton('Done');
    await pressButton(SAVE_LABEL);

    await screen.findByText('Route saved. Mateo was notified.');
    expect(getLastBody('put')).toMatchObject({
      version: 7,
      stops: [{ id: bakeryStop.id, instructions: 'Three boxes' }, { id: pharmacyStop.id }],
    });
  });

  it('undoes the removal of a stop', async () => {
    await renderPlanner();
    await removeBakery();

    await pressButton('Undo');

    await expectSchedule(['Farmacia: 10:00', 'Panadería: 11:00']);
  });

  it('offers no removal of a finished stop', async () => {
    await renderPlanner({
      stops: [{ ...bakeryStop, state: 'done', doneAt: bakeryStop.dueAt }],
    });

    await pressButton(/Panadería Done/);

    expect(screen.getByLabelText('Instructions')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove' })).not.toBeOnTheScreen();
  });

  it('follows server changes while there are no edits', async () => {
    const { api, services } = await renderPlanner();
    await screen.findByText('Panadería');

    api.data.itineraries[0].stops = [opticianStop];
    await act(() => services.events.emitEvent({ type: 'itineraryChanged', membershipId: WORKER_MEMBERSHIP_ID }));

    await expectSchedule(['Óptica: 12:00']);
  });

  it('shows a rejection beside the stop that caused it', async () => {
    const { api } = await renderPlanner();
    api.failRoute('put', ITINERARY_PATH, new ProblemError(400, 'dueAtOutsideDate', { field: 'stops.0.dueAt' }));
    await removeBakery();

    await pressButton(SAVE_LABEL);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Farmacia Av/ })).toHaveTextContent(/must fall on the route's date/),
    );
  });

  it('hides an open sheet while another screen is on top', async () => {
    const { navigation } = await renderPlanner();
    await pressButton(/Panadería Av/);

    await act(() => navigation.navigate('About'));

    expect(screen.queryByLabelText('Instructions')).not.toBeOnTheScreen();
  });
});

describe('past itinerary', () => {
  it('has no editing controls', async () => {
    await renderPlanner({ date: YESTERDAY, stops: [{ ...pharmacyStop, state: 'missed' }] });

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
    expect(screen.queryByText('Add stop')).not.toBeOnTheScreen();
  });

  it('shows why a stop failed', async () => {
    await renderPlanner({ date: YESTERDAY, stops: [{ ...pharmacyStop, state: 'failed', failureReason: 'closed' }] });

    expect(await screen.findByText('It was closed')).toBeOnTheScreen();
  });

  it('opens the history of its worker and date', async () => {
    const { navigation } = await renderPlanner({ date: YESTERDAY });

    await pressButton('History');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'History',
      params: { membershipId: WORKER_MEMBERSHIP_ID, date: YESTERDAY },
    });
  });
});

describe('version conflict', () => {
  async function causeConflict() {
    const planner = await renderPlanner();
    await removeBakery();
    Object.assign(planner.api.data.itineraries[0], { version: 2, stops: [pharmacyStop, bakeryStop, opticianStop] });
    const restoreRoute = planner.api.failRoute('put', ITINERARY_PATH, new ProblemError(409, 'versionConflict'));
    await pressButton(SAVE_LABEL);
    await screen.findByText('This route changed while you were editing');
    restoreRoute();
    return planner;
  }

  it('saves both edits against the latest version', async () => {
    const { getLastBody } = await causeConflict();

    await pressButton('Combine both');
    await pressButton(SAVE_LABEL);

    await screen.findByText('Route saved. Mateo was notified.');
    expect(getLastBody('put')).toMatchObject({ version: 2, stops: [{ id: pharmacyStop.id }, { id: opticianStop.id }] });
  });

  it('shows the latest itinerary when the draft is discarded', async () => {
    await causeConflict();

    await pressButton('Discard my edits');

    await expectSchedule(['Farmacia: 10:00', 'Panadería: 11:00', 'Óptica: 12:00']);
  });
});

describe('best order', () => {
  async function renderReversiblePlanner() {
    const planner = await renderPlanner();
    const order = {
      stopIndexes: [1, 0],
      before: buildRouteCost({ distanceM: 6200 }),
      after: buildRouteCost({ distanceM: 4100 }),
    };
    planner.api.overrideRoute(defineRoute('post', `${ITINERARY_PATH}/best-order`, () => order));
    return planner;
  }

  it('reorders the stops and shows the saving', async () => {
    await renderReversiblePlanner();

    await pressButton('Best order');

    await expectSchedule(['Panadería: 11:00', 'Farmacia: 10:00']);
    expect(screen.getByText('2.1 km shorter')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await renderReversiblePlanner();
    await pressButton('Best order');

    await pressButton('Undo');

    await expectSchedule(['Farmacia: 10:00', 'Panadería: 11:00']);
  });

  it('ends at the chosen place', async () => {
    const { getLastBody } = await renderReversiblePlanner();

    await pressButton(/Best order options/);
    await pressButton(/^End at/);
    await pressControl('radio', /Óptica/);
    await pressButton('Find best order');

    await screen.findByText('Best order applied');
    expect(getLastBody('post', '/best-order').endPlaceId).toBe('Óptica');
  });

  it('exchanges due times when they need not be kept', async () => {
    await renderReversiblePlanner();

    await pressButton(/Best order options/);
    await fireEvent(screen.getByLabelText('Keep due times'), 'valueChange', false);
    await pressButton('Find best order');

    await expectSchedule(['Panadería: 10:00', 'Farmacia: 11:00']);
  });

  it('says when the order is already the best', async () => {
    await renderPlanner();

    await pressButton('Best order');

    expect(await screen.findByText('This is already the best order for these due times.')).toBeOnTheScreen();
  });
});

it("fills due times with the server's estimates", async () => {
  await renderPlanner();

  await pressButton(/Fill due times/);
  await screen.findByText('The last stop would be due at 10:10.');
  await pressButton('Fill times');

  await expectSchedule(['Farmacia: 10:00', 'Panadería: 10:10']);
});

describe('reuse', () => {
  it('copies the route to another worker and date', async () => {
    const { getLastBody } = await renderPlanner();

    await pressButton('Reuse route');
    await pressButton(/Copy route/);
    await pressButton('Worker: Mateo Silva');
    await pressControl('radio', /Lucía/);
    await pressControl('checkbox', 'Today');
    await pressButton('Copy and notify Lucía');

    await screen.findByText('2 stops copied');
    expect(getLastBody('post', '/copies')).toEqual({ membershipId: 'lucia', dates: [TODAY] });
  });

  it('requires a date for a copy', async () => {
    await renderPlanner();

    await pressButton('Reuse route');
    await pressButton(/Copy route/);
    await pressButton('Copy and notify Mateo');

    expect(await screen.findByText('Choose at least one date.')).toBeOnTheScreen();
  });

  it('adds a weekday to the recurrence', async () => {
    const { getLastBody } = await renderPlanner({ repeatWeekdays: [1] });

    await pressButton('Reuse route');
    await pressButton(/Repeat weekly/);
    await pressControl('checkbox', 'Fri');
    await pressButton('Repeat route');

    await screen.findByRole('alert', { name: 'Repeats Mon, Fri' });
    expect(getLastBody('put', '/recurrence')).toEqual({ weekdays: [1, 5] });
  });

  it('moves only open stops to another worker', async () => {
    const { getLastBody } = await renderPlanner({
      stops: [{ ...pharmacyStop, state: 'done' }, bakeryStop],
    });

    await pressButton('Reuse route');
    await pressButton(/Move open stops/);
    await pressButton(/^Move to/);
    await pressControl('radio', /Lucía/);
    await pressButton('Move 1 stop');

    await screen.findByText('1 stop moved to Lucía');
    expect(getLastBody('post', '/transfers')).toEqual({ membershipId: 'lucia', stopIds: [bakeryStop.id] });
  });

  it('enables its actions once the edits are saved', async () => {
    await renderPlanner();
    await removeBakery();
    await pressButton('Reuse route');
    expect(screen.getByRole('button', { name: /Copy route/ })).toBeDisabled();

    await pressButton('Save changes');

    await waitFor(() => expect(screen.getByRole('button', { name: /Copy route/ })).toBeEnabled());
  });
});

it('keeps the planner open when its date ends', async () => {
  jest.setSystemTime(Date.parse(`${TOMORROW}T23:59:30-03:00`));
  await renderPlanner();
  await expectSchedule(['Farmacia: 10:00', 'Panadería: 11:00']);

  await advanceTime(60_000);

  await expectSchedule(['Farmacia: 10:00', 'Panadería: 11:00']);
});
