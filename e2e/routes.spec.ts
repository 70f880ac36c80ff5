import { createShops, getItinerary, planItinerary, SHOPS } from './scenarios/planning';
import { test as base, expect } from './support';

const WEDNESDAY = '2027-01-13';
const FRIDAY = '2027-01-15';
const DRAG_STEP_COUNT = 16;
const [PHARMACY, BAKERY, HARDWARE_STORE] = SHOPS.map(({ name }) => name);

const test = base.extend({
  async company({ accounts }, provide) {
    const admin = await accounts.createCompany('pro');
    const mateo = await accounts.addMember(admin, 'Mateo Silva');
    const lucia = await accounts.addMember(admin, 'Lucía Pereira');
    const listPlaceNames = async (worker, date) =>
      (await getItinerary(admin, worker, date)).stops.map(({ place }) => place.name);
    await provide({ admin, mateo, lucia, shops: await createShops(admin), listPlaceNames });
  },
  async openPlanner({ company, openPhone }, provide) {
    await provide(async () => {
      const page = await openPhone({ session: company.admin });
      await page.getByRole('tab', { name: 'Routes' }).click();
      await tapButton(page, /Mateo Silva/);
      return page;
    });
  },
});

function tapButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

async function addStops(page, names) {
  await tapButton(page, /^Add stops?$/);
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await tapButton(page, /^Add \d stops?$/);
}

async function saveRoute(page) {
  await tapButton(page, 'Save and notify Mateo');
  await expect(page.getByText('Route saved. Mateo was notified.')).toBeVisible();
}

async function typeDueTime(page, digits) {
  await tapButton(page, /^Due time of/);
  await tapButton(page, 'Use keyboard');
  await expect(page.getByRole('textbox', { name: 'Hour' })).toBeFocused();
  await page.keyboard.type(digits);
  await tapButton(page, 'Done');
}

async function dragStop(page, name, targetName) {
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getHandleBox = (placeName) => page.getByRole('img', { name: `Drag to reorder ${placeName}` }).boundingBox();
  const getCenter = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
  // The list accepts a drag once it has measured its rows and positioned them absolutely.
  await expect(
    page
      .locator('[style*="position: absolute"]', { has: page.getByLabel(`Drag to reorder ${name}`) })
      .filter({ hasNotText: targetName }),
  ).toBeVisible();
  const source = await getHandleBox(name);
  const target = await getHandleBox(targetName);

  await sendTouch('touchStart', getCenter(source));
  await expect.poll(async () => (await getHandleBox(name)).height, 'the row is lifted').toBeGreaterThan(source.height);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const y = source.y + ((target.y - source.y) * step) / DRAG_STEP_COUNT;
    await sendTouch('touchMove', getCenter({ ...source, y }));
  }
  await expect.poll(async () => (await getHandleBox(targetName)).y, 'the target row moves').not.toBe(target.y);
  await sendTouch('touchEnd');
}

test('an owner plans a route and the worker sees it without reloading', async ({ company, openPlanner, openPhone }) => {
  const workerPage = await openPhone({ session: company.mateo });
  await expect(workerPage.getByRole('button', { name: 'Start workday' })).toBeVisible();
  const page = await openPlanner();

  await addStops(page, [BAKERY, PHARMACY]);
  await saveRoute(page);

  expect(await company.listPlaceNames(company.mateo)).toEqual([BAKERY, PHARMACY]);
  await expect(workerPage.getByRole('button', { name: BAKERY })).toBeVisible();
});

test('dragging a stop reorders the route', async ({ company, openPlanner }) => {
  await planItinerary(company.admin, company.mateo, company.shops.slice(0, 3));
  const page = await openPlanner();

  await dragStop(page, HARDWARE_STORE, PHARMACY);
  await saveRoute(page);

  expect(await company.listPlaceNames(company.mateo)).toEqual([HARDWARE_STORE, PHARMACY, BAKERY]);
});

test('a due time typed in the picker is saved in the company time zone', async ({ company, openPlanner }) => {
  await planItinerary(company.admin, company.mateo, company.shops.slice(0, 1));
  const page = await openPlanner();

  await typeDueTime(page, '1405');
  await saveRoute(page);

  const { stops } = await getItinerary(company.admin, company.mateo);
  expect(new Date(stops[0].dueAt)).toEqual(new Date('2027-01-12T14:05:00-03:00'));
});

test('Best order shortens a route that doubles back', async ({ company, openPlanner }) => {
  const page = await openPlanner();
  await addStops(page, [PHARMACY, 'Librería Rodó', BAKERY]);

  await tapButton(page, 'Best order');

  await expect(page.getByText(/^\d\.\d km shorter$/)).toBeVisible();
  await saveRoute(page);
  expect(await company.listPlaceNames(company.mateo)).toEqual([PHARMACY, BAKERY, 'Librería Rodó']);
});

test("a conflicting save keeps the draft and combines it with another admin's edit", async ({
  company,
  openPlanner,
}) => {
  const page = await openPlanner();
  await addStops(page, [BAKERY]);
  await planItinerary(company.admin, company.mateo, company.shops.slice(0, 1));

  await tapButton(page, 'Save and notify Mateo');
  await tapButton(page, 'Combine both');
  await saveRoute(page);

  expect(await company.listPlaceNames(company.mateo)).toEqual([BAKERY, PHARMACY]);
});

test.describe('reuse', () => {
  async function openReuseAction({ admin, mateo, shops }, openPlanner, actionName) {
    await planItinerary(admin, mateo, shops.slice(0, 2));
    const page = await openPlanner();
    await tapButton(page, 'Reuse route');
    await tapButton(page, actionName);
    return page;
  }

  test('a route is copied to another worker and date', async ({ company, openPlanner }) => {
    const page = await openReuseAction(company, openPlanner, /^Copy route/);

    await tapButton(page, 'Worker: Mateo Silva');
    await page.getByRole('radio', { name: 'Lucía Pereira' }).click();
    await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
    await tapButton(page, 'Copy and notify Lucía');

    await expect(page.getByText('2 stops copied')).toBeVisible();
    expect(await company.listPlaceNames(company.lucia, WEDNESDAY)).toEqual([PHARMACY, BAKERY]);
  });

  test('a route repeats on the chosen weekdays only', async ({ company, openPlanner }) => {
    const page = await openReuseAction(company, openPlanner, /^Repeat weekly/);

    await page.getByRole('checkbox', { name: 'Fri' }).click();
    await tapButton(page, 'Repeat route');

    await expect(page.getByRole('alert', { name: 'Repeats Tue, Fri' })).toBeVisible();
    expect(await company.listPlaceNames(company.mateo, FRIDAY)).toEqual([PHARMACY, BAKERY]);
    expect(await company.listPlaceNames(company.mateo, WEDNESDAY)).toEqual([]);
  });

  test('an open stop moves to another worker', async ({ company, openPlanner }) => {
    const page = await openReuseAction(company, openPlanner, /^Move open stops/);

    await tapButton(page, /^Move to/);
    await page.getByRole('radio', { name: 'Lucía Pereira' }).click();
    await page.getByRole('checkbox', { name: PHARMACY }).click();
    await tapButton(page, 'Move 1 stop');

    await expect(page.getByText('1 stop moved to Lucía')).toBeVisible();
    expect(await company.listPlaceNames(company.mateo)).toEqual([PHARMACY]);
    expect(await company.listPlaceNames(company.lucia)).toEqual([BAKERY]);
  });
});

test("a removed worker's open stops can be moved to another worker", async ({ company, openPlanner }) => {
  await planItinerary(company.admin, company.mateo, company.shops.slice(0, 2));
  await company.admin.delete(`/members/${company.mateo.membershipId}`);
  const page = await openPlanner();

  await tapButton(page, /^Move to/);
  await page.getByRole('radio', { name: 'Lucía Pereira' }).click();
  await tapButton(page, 'Move 2 stops');

  await expect(page.getByText('Removed from team')).toBeHidden();
  expect(await company.listPlaceNames(company.lucia)).toEqual([PHARMACY, BAKERY]);
});

test('the planner flags a due time that has already passed', async ({ openPlanner }) => {
  const page = await openPlanner();
  await addStops(page, [PHARMACY]);

  await typeDueTime(page, '0615');

  await expect(page.getByText('Time already passed')).toBeVisible();
});

test.describe('choosing another date in the planner', () => {
  async function chooseFriday(page) {
    await tapButton(page, 'Choose another date');
    await page.getByTestId('react-native-paper-dates-day-2027-0-15').click();
    await tapButton(page, 'Done');
  }

  test('moves a route that was never saved', async ({ company, openPlanner }) => {
    const page = await openPlanner();
    await addStops(page, [PHARMACY]);

    await chooseFriday(page);
    await saveRoute(page);

    expect(await company.listPlaceNames(company.mateo, FRIDAY)).toEqual([PHARMACY]);
    expect(await company.listPlaceNames(company.mateo)).toEqual([]);
  });

  test('asks before it discards the edits of a saved route', async ({ company, openPlanner }) => {
    await planItinerary(company.admin, company.mateo, company.shops.slice(0, 1));
    const page = await openPlanner();
    await addStops(page, [BAKERY]);

    await chooseFriday(page);
    await tapButton(page, 'Discard');

    await expect(page.getByText('Fri 15 Jan · Mateo Silva')).toBeVisible();
    await expect(page.getByText('No stops yet')).toBeVisible();
  });
});
