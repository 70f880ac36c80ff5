import { screen } from '@testing-library/react-native';

import { buildShift, buildShiftCorrection, buildTimesheetRow } from '@/dev/api/trackingFixtures';
import { findButton, pickTime } from '@/dev/testing/queries';
import { renderWorkerApp } from '@/dev/testing/workerApp';

function renderHours(data = {}) {
  const totals = { workedSeconds: 8 * 3600, distanceM: 52_300 };
  const shift = buildShift({ startedAt: '2027-01-04T11:00:00Z', endedAt: '2027-01-04T19:00:00Z', ...totals });
  const timesheetRows = [buildTimesheetRow({ shiftCount: 1, ...totals })];
  return renderWorkerApp([], { screen: 'MyHours', plan: 'free', data: { shifts: [shift], timesheetRows, ...data } });
}

async function submitEarlierEnd(user, time) {
  await user.press(await findButton(/08:00 – 16:00/));
  await user.press(await findButton('I finished earlier'));
  await user.press(await findButton(/^End time/));
  await pickTime(time);
  await user.press(await findButton('Set end time'));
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
  const { user } = await renderHours({ shiftCorrections: [buildShiftCorrection()] });
  await user.press(await findButton(/Corrected/));

  for (const text of ['Changed by Ana Torres', '08:00 – 22:00 became 08:00 – 16:00', 'Forgot to end the workday']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("opens the worker's own track", async () => {
  const { navigation, user } = await renderHours({ shifts: [buildShift()] });
  await user.press(await findButton(/On shift/));
  await user.press(await findButton('View trip'));

  expect(navigation.getCurrentRoute().name).toBe('History');
});

it('sets an earlier end time only after the deletion is confirmed', async () => {
  const { api, user } = await renderHours();
  await submitEarlierEnd(user, '14:30');
  expect(api.data.shifts[0].endedAt).toBe('2027-01-04T19:00:00Z');

  await user.press(await findButton('End and delete'));
  expect(await findButton(/08:00 – 14:30/)).toBeOnTheScreen();
});

it.each(['07:00', '08:00', '16:00', '17:00'])('refuses the end time %s beside its field', async (time) => {
  const { user } = await renderHours();
  await submitEarlierEnd(user, time);

  expect(await screen.findByText('Choose a time after 08:00 and before 16:00')).toBeOnTheScreen();
});
