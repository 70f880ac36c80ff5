import { createShops, planItinerary } from './scenarios/planning';
import { startFirstWorkday } from './scenarios/workerPhone';
import { expect, injectFault, test } from './support';

test.use({ viewport: { width: 360, height: 640 } });

/** Returns the distance from the bottom of `button` to the top of the tab bar's raised button. */
async function measureTabBarClearance(page, button) {
  const buttonBox = await button.boundingBox();
  const tabBarBox = await page.getByRole('tablist').boundingBox();
  return tabBarBox.y - (buttonBox.y + buttonBox.height);
}

test('Mark done is above the tab bar for a late stop with long texts', async ({ accounts, openPhone, server, t }) => {
  const admin = await accounts.createCompany('pro');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  const [place] = await createShops(admin);
  await admin.patch(`/places/${place.id}`, {
    name: 'Farmacia y Perfumería Central de la Asociación Española Sur',
    accessNotes: 'Use the side gate, ring bell 2 and ask for Marta at the counter',
  });
  await planItinerary(admin, worker, [place], { dueTimes: ['08:30'] });
  await server.runJobs();
  const page = await openPhone({ session: worker });

  await startFirstWorkday(page, t);

  expect(await measureTabBarClearance(page, page.getByRole('button', { name: 'Mark done' }))).toBeGreaterThan(0);
});

test("Try again is above the tab bar in Team's error state", async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('free');
  const page = await openPhone({ session: admin, prepare: (phone) => injectFault(phone, '/members', 'serverError') });

  await page.getByRole('tab', { name: 'Team' }).click();

  expect(await measureTabBarClearance(page, page.getByRole('button', { name: 'Try again' }))).toBeGreaterThan(0);
});
