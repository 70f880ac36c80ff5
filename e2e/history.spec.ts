import { playDeliveryDay } from './scenarios/deliveryDay';
import { expect, test } from './support';

test('the date picker of a Pro company ends 30 days back', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('pro');
  await accounts.addMember(admin, 'Mateo Silva');
  const page = await openPhone({ session: admin });
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'History' }).click();
  const getDecemberDay = (day: number) => page.getByTestId(`react-native-paper-dates-day-2026-11-${day}`);

  await page.getByRole('button', { name: 'Mateo · Today' }).click();
  await page.getByTestId('react-native-paper-dates-prev-month').click();

  await expect(getDecemberDay(12)).toBeDisabled();
  await getDecemberDay(13).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Mateo · Sun 13 Dec' })).toBeVisible();
  await expect(page.getByText('No workday on this date')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});

test("the timeline shows a day's gap and break, and moves the replay", async ({
  accounts,
  clock,
  openPhone,
  server,
}) => {
  const { admin } = await playDeliveryDay({ accounts, clock, server });
  const page = await openPhone({ session: admin });
  await page.getByRole('button', { name: /^Mateo Silva,/ }).click();
  await page.getByRole('button', { name: 'History' }).click();
  await page.getByRole('button', { name: 'Resize the panel' }).click();
  await expect(page.getByText('09:43 to 10:10 · location not shared')).toBeVisible();

  await page.getByText('08:40 to 08:58 · 18 min').click();

  await expect(page.getByRole('img', { name: 'Mateo Silva at 08:40' })).toBeVisible();
});
