import { screen } from '@testing-library/react-native';

import { buildShift, buildShiftCorrection, buildTimesheetRow } from '@/dev/api/trackingFixtures';
import { findButton, pickTime, pressButton } from '@/dev/testing/queries';
import { renderWorkerApp } from '@/dev/testing/workerApp';

function renderHours(data = {}) {
  const totals = { workedSeconds: 8 * 3600, distanceM: 52_300 };
  const shift = buildShift({ startedAt: '2027-01-04T11:00:00Z', endedAt: '2027-01-04T19:00:00Z', ...totals });
  const timesheetRows = [buildTimesheetRow({ shiftCount: 1, ...totals })];
  return renderWorkerApp([], { screen: 'MyHours', plan: 'free', data: { shifts: [shift], timesheetRows, ...data } });
}

async function submitEarlierEnd(time) {
  await pressButton(/08:00 – 16:00/);
  await pressButton('I finished earlier');
  await pressButton(/^End time/);
  await pickTime(time);
  await pressButton('Set end time');
}

it('lists hours and mileage on the Free plan', async () => {
  await renderHours();
  expect(await findButton(/08:00 – 16:00 · 52.3 km.*8 h/)).toBeOnTheScreen();
});

it('says when the period has no shifts', async () => {
  await renderHours({ shifts: [] });
  expect(await screen.findByText('No shifts in this period')).toBeOnTheScreen();
});

it("shows an admin's correction with the original times and the reason", async () => {
  await renderHours({ shiftCorrections: [buildShiftCorrection()] });
  await pressButton(/Corrected/);

  for (const text of ['Changed by Ana Torres', '08:00 – 22:00 became 08:00 – 16:00', 'Forgot to end the workday']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("opens the worker's own track", async () => {
  const { navigation } = await renderHours({ shifts: [buildShift()] });
  await pressButton(/On shift/);
  await pressButton('View trip');

  expect(navigation.getCurrentRoute().name).toBe('History');
});

it('keeps the end time until the deletion is confirmed', async () => {
  const { api } = await renderHours();
  await submitEarlierEnd('14:30');
  await findButton('End and delete');

  expect(api.data.shifts[0].endedAt).toBe('2027-01-04T19:00:00Z');
});

it('sets an earlier end time', async () => {
  await renderHours();
  await submitEarlierEnd('14:30');

  await pressButton('End and delete');

  expect(await findButton(/08:00 – 14:30/)).toBeOnTheScreen();
});

it.each(['07:00', '08:00', '16:00', '17:00'])('refuses the end time %s beside its field', async (time) => {
  await renderHours();
  await submitEarlierEnd(time);

  expect(await screen.findByText('Choose a time after 08:00 and before 16:00')).toBeOnTheScreen();
});
