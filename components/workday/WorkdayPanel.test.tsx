import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/dev/testing/clock';
import { findButton, pressButton, user } from '@/dev/testing/queries';
import { renderWorkerApp, startFirstWorkday } from '@/dev/testing/workerApp';

const DOUBLE_TAP_DELAY_MS = 400;

async function startWorkdayAndBreak() {
  const app = await renderWorkerApp([]);
  await startFirstWorkday();
  await advanceTime(60_000);
  await pressButton('Break');
  return app;
}

it('stays on break after a double tap on Break', async () => {
  const { services } = await startWorkdayAndBreak();

  await advanceTime(DOUBLE_TAP_DELAY_MS);
  await user.press(await findButton('Resume'));

  expect(screen.getByText('On break')).toBeOnTheScreen();
  expect(services.location.isUpdating).toBe(false);
});

it('keeps sharing after a double tap on Resume', async () => {
  const { services } = await startWorkdayAndBreak();
  await advanceTime(60_000);

  await pressButton('Resume');
  await advanceTime(DOUBLE_TAP_DELAY_MS);
  await user.press(await findButton('Break'));

  expect(services.location.isUpdating).toBe(true);
});
