import {
  createPhoneOnShift,
  driveNorth,
  HOUR_MS,
  installShiftClock,
  MINUTE_MS,
  restartPhone,
  waitUntilIdle,
} from '@/dev/testing/testPhone';

installShiftClock();

/** Returns the delay that each pending notification was scheduled with, by ID. */
async function getReminderDelaysMs({ notifier }) {
  await waitUntilIdle();
  return Object.fromEntries([...notifier.scheduledNotifications].map(([id, { delayMs }]) => [id, delayMs]));
}

it('schedules the 10-hour and no-location reminders at the start', async () => {
  const phone = await createPhoneOnShift();

  expect(await getReminderDelaysMs(phone)).toEqual({
    workdayReminder: 10 * HOUR_MS,
    noLocationReminder: 10 * MINUTE_MS,
  });
});

it('replaces the no-location reminder with a break reminder during a break', async () => {
  const phone = await createPhoneOnShift();
  await phone.tracker.getWorkday().pauseShift();

  expect(await getReminderDelaysMs(phone)).toEqual({ workdayReminder: 10 * HOUR_MS, longBreakReminder: HOUR_MS });
});

it('cancels the break reminder at the resume', async () => {
  const phone = await createPhoneOnShift();
  await phone.tracker.getWorkday().pauseShift();
  await phone.tracker.getWorkday().resumeShift();

  expect(await getReminderDelaysMs(phone)).not.toHaveProperty('longBreakReminder');
});

it('postpones the no-location reminder every 2 minutes, also from a task in a new runtime', async () => {
  const phone = restartPhone(await createPhoneOnShift());
  const scheduleNotification = jest.spyOn(phone.notifier, 'scheduleNotification');

  await driveNorth(phone, 20);

  expect(scheduleNotification.mock.calls.filter(([{ id }]) => id === 'noLocationReminder')).toHaveLength(5);
});

it('cancels every reminder at the end', async () => {
  const phone = await createPhoneOnShift();
  await phone.tracker.getWorkday().endShift();

  expect(await getReminderDelaysMs(phone)).toEqual({});
});

it('cancels a reminder that is still being scheduled at the end', async () => {
  const phone = await createPhoneOnShift();
  const { scheduleNotification } = phone.notifier;
  phone.notifier.scheduleNotification = async (notification, delayMs) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await scheduleNotification(notification, delayMs);
  };
  await driveNorth(phone, 1);

  await phone.tracker.getWorkday().endShift();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await getReminderDelaysMs(phone)).toEqual({});
});

it('cancels every reminder at a sign-out', async () => {
  const phone = await createPhoneOnShift();
  await phone.tracker.detachMember();

  expect(await getReminderDelaysMs(phone)).toEqual({});
});
