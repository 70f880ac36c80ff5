import { screen } from '@testing-library/react-native';

import { WORKER_MEMBERSHIP_ID as membershipId } from '@/dev/api/accountFixtures';
import { buildHistory, buildMap, buildMapWorker, buildPoint } from '@/dev/api/mapFixtures';
import { buildStop } from '@/dev/api/planningFixtures';
import { ProblemError } from '@/dev/api/route';
import { buildShift } from '@/dev/api/trackingFixtures';
import { advanceTime, TODAY, YESTERDAY } from '@/dev/testing/clock';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

const getTimestamp = (localTime: string) => `${YESTERDAY}T${localTime}:00-03:00`;

function buildSegment(...localTimes: string[]) {
  const points = localTimes.map((time, index) =>
    buildPoint({ northM: index * 100, timeMs: Date.parse(getTimestamp(time)) }),
  );
  return { shiftId: 'shift-1', points };
}

const HISTORY = buildHistory({
  shifts: [
    buildShift({
      startedAt: getTimestamp('08:00'),
      endedAt: getTimestamp('16:38'),
      workedSeconds: 29_280,
      distanceM: 52_300,
      breaks: [{ startedAt: getTimestamp('12:30'), endedAt: getTimestamp('13:00') }],
    }),
  ],
  segments: [buildSegment('08:00', '11:00'), buildSegment('11:20', '12:30'), buildSegment('13:00', '16:38')],
  gaps: [{ shiftId: 'shift-1', startedAt: getTimestamp('11:00'), endedAt: getTimestamp('11:20') }],
  stops: [
    buildStop({
      state: 'done',
      dueAt: getTimestamp('10:15'),
      arrivedAt: getTimestamp('10:29'),
      doneAt: getTimestamp('10:37'),
      isOnTime: false,
      note: 'Left with the doorman',
    }),
  ],
});

function renderHistory({ date = YESTERDAY, history = HISTORY, otherWorkerName = 'Lucía Pereira', ...options } = {}) {
  const workers = [
    buildMapWorker(),
    buildMapWorker({ membershipId: 'membership-lucia', displayName: otherWorkerName }),
  ];
  const data = {
    histories: { [`${membershipId}/${YESTERDAY}`]: history },
    map: buildMap({ workers }),
  };
  return renderApp({ screen: 'History', params: { membershipId, date }, data, ...options });
}

it("shows the day's worked time, distance and punctuality", async () => {
  await renderHistory();

  for (const text of ['8 h 08', '52.3 km', '0 / 1']) expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('lists shifts, stops, gaps and breaks in time order', async () => {
  const expectedTitles = ['Started work', 'Farmacia Central', 'No location recorded', 'Break', 'Ended work'];
  await renderHistory();

  const titles = await screen.findAllByText(new RegExp(`^(${expectedTitles.join('|')})$`));

  expect(titles.map(({ props }) => props.children)).toEqual(expectedTitles);
});

it("shows a stop's visit, delay and note", async () => {
  await renderHistory();

  expect(await screen.findByText('10:29 to 10:37 · 8 min')).toBeOnTheScreen();
  expect(screen.getByText('14 min late')).toBeOnTheScreen();
  expect(screen.getByText(/Left with the doorman/)).toBeOnTheScreen();
});

it('gives a visit the duration between the minutes that it shows', async () => {
  const stop = buildStop({ state: 'done', arrivedAt: '2027-01-11T09:06:50-03:00', doneAt: getTimestamp('09:15') });

  await renderHistory({ history: { ...HISTORY, stops: [stop] } });

  expect(await screen.findByText('09:06 to 09:15 · 9 min')).toBeOnTheScreen();
});

it("opens a stop's photo", async () => {
  const { user } = await renderHistory({
    history: { ...HISTORY, stops: [buildStop({ state: 'done', hasPhoto: true })] },
  });

  await user.press(await screen.findByLabelText('View photo'));

  expect(await screen.findByLabelText(/photo.*Farmacia Central/i)).toBeOnTheScreen();
});

it('draws no line across a gap or a break', async () => {
  await renderHistory();

  const lines = await screen.findAllByTestId('map-polyline');

  expect(lines.map(({ props }) => props.coordinates)).toEqual(HISTORY.segments.map(({ points }) => points));
});

it('moves the replay to a pressed timeline entry', async () => {
  const { user } = await renderHistory();

  await user.press(await screen.findByText('Farmacia Central'));

  expect(screen.getByLabelText('Mateo Silva at 10:29')).toBeOnTheScreen();
});

it('plays to the last point and stops', async () => {
  const { user } = await renderHistory();

  await user.press(await screen.findByLabelText('Play the trip'));
  await advanceTime(46_000);

  expect(screen.getByLabelText('Mateo Silva at 16:38')).toBeOnTheScreen();
  expect(screen.getByLabelText('Play the trip')).toBeOnTheScreen();
});

it('draws a 14-hour shift of 14,000 points as one line and two markers', async () => {
  const startMs = Date.parse(getTimestamp('06:00'));
  const points = Array.from({ length: 14_000 }, (_, index) =>
    buildPoint({ northM: index, timeMs: startMs + index * 3600 }),
  );

  await renderHistory({ history: { ...HISTORY, stops: [], segments: [{ shiftId: 'shift-1', points }] } });

  expect(await screen.findAllByTestId('map-polyline')).toHaveLength(1);
  expect(screen.getAllByTestId('map-marker')).toHaveLength(2);
});

it('steps to a day without a workday', async () => {
  const { user } = await renderHistory();

  await user.press(screen.getByLabelText('Previous day'));

  expect(await screen.findByText('No workday on this date')).toBeOnTheScreen();
  expect(screen.getByText(/^Mateo · .*10 Jan$/)).toBeOnTheScreen();
});

it.each([
  ['free', YESTERDAY],
  ['pro', '2026-12-13'],
  ['enterprise', '2026-10-14'],
])('on %s cannot step back from %s', async (plan, date) => {
  await renderHistory({ plan, date });

  expect(await screen.findByLabelText('Previous day')).toBeDisabled();
});

it('cannot step past today', async () => {
  await renderHistory({ date: TODAY });

  expect(await screen.findByLabelText('Next day')).toBeDisabled();
});

it("explains a date outside the plan's window", async () => {
  const services = createTestServices();
  services.api.failRoute('get', '/history', new ProblemError(402, 'historyWindowExceeded'));

  await renderHistory({ services, date: '2026-11-01' });

  expect(await screen.findByText('The plan keeps 30 days of history.')).toBeOnTheScreen();
});

it('opens on a worker who is working', async () => {
  const offShiftWorker = { membershipId: 'membership-ana', displayName: 'Ana Costa', status: 'offShift' };
  const map = buildMap({ workers: [offShiftWorker, buildMapWorker()] });

  await renderHistory({ params: undefined, data: { map } });

  expect(await screen.findByText('Mateo · Today')).toBeOnTheScreen();
});

it('keeps the date when the admin changes the worker', async () => {
  const { api, user } = await renderHistory();

  await user.press(screen.getByLabelText('Change worker'));
  await user.press(await screen.findByText('Lucía Pereira'));

  expect(api.getRequests('get', '/history').at(-1).query).toEqual({
    membershipId: 'membership-lucia',
    date: YESTERDAY,
  });
});

it('offers another worker on a date without a workday', async () => {
  const { api, user } = await renderHistory({ history: buildHistory({ shifts: [], segments: [], stops: [] }) });

  await user.press(await screen.findByText('See another worker'));
  await user.press(await screen.findByText('Lucía Pereira'));

  expect(api.getRequests('get', '/history').at(-1).query.membershipId).toBe('membership-lucia');
});

it('gives the full name of a worker who shares a first name', async () => {
  await renderHistory({ otherWorkerName: 'Mateo Rocha' });

  expect(await screen.findByText('Timeline · Mateo Silva')).toBeOnTheScreen();
});

it('shows a worker their own day without any admin request', async () => {
  const { api } = await renderHistory({ role: 'worker' });

  expect(await screen.findByText('52.3 km')).toBeOnTheScreen();
  expect(api.getRequests('get', '/map')).toEqual([]);
});
