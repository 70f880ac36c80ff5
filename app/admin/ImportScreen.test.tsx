import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { buildMap, buildMapWorker } from '@/dev/api/mapFixtures';
import { buildImportRow } from '@/dev/api/planningFixtures';
import { ProblemError } from '@/dev/api/route';
import { TOMORROW } from '@/dev/testing/clock';
import { pressButton, pressControl } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';

const CHOOSE_FILE_LABEL = 'Choose a CSV or XLSX file';
const COORDINATE = { lat: -34.9, lon: -56.16 };

function buildInvalidRow(code, overrides = {}) {
  const errors = [{ code, field: 'address', value: overrides.workerName ?? '', detail: '' }];
  return buildImportRow({ rowNumber: 7, name: 'Kiosco', errors, ...overrides });
}

const unlocatedRow = buildInvalidRow('locationNotFound', { lat: undefined, lon: undefined });

async function renderImport(kind, preview = {}) {
  const importPreview = { columns: [], rows: [buildImportRow()], hasSwappedCoordinates: false, ...preview };
  const map = buildMap({ workers: [buildMapWorker()] });
  const app = await renderApp({ screen: 'Import', params: { kind, date: TOMORROW }, data: { importPreview, map } });
  return {
    ...app,
    getLastPreviewRequest: () => app.api.getRequests('post', '/imports/preview').at(-1),
    waitForConfirmation: async () => {
      await screen.findByText(/ (imported|planned)$/);
      return app.api.getRequests('post', '/imports')[0].body;
    },
  };
}

it('previews pasted rows without saving them', async () => {
  const { api, user, getLastPreviewRequest } = await renderImport('places');

  await user.paste(screen.getByLabelText('Or paste rows'), 'Name\tAddress\nFarmacia\tColonia 1680');
  await pressButton('Preview rows');

  await screen.findByText('1 ready');
  expect(getLastPreviewRequest().body).toBe('Name\tAddress\nFarmacia\tColonia 1680');
  expect(api.getRequests('post', '/imports')).toEqual([]);
});

it('imports stops for the date, in the best order', async () => {
  const rows = [buildImportRow({ membershipId: WORKER_MEMBERSHIP_ID, dueTime: '10:30' })];
  const { waitForConfirmation } = await renderImport('stops', { rows });

  await pressButton(CHOOSE_FILE_LABEL);
  await pressButton('Import 1 stop and notify');

  expect(await waitForConfirmation()).toMatchObject({
    kind: 'stops',
    date: TOMORROW,
    startTime: '09:00',
    optimizeOrder: true,
    rows: [{ membershipId: WORKER_MEMBERSHIP_ID, dueTime: '10:30' }],
  });
});

it('refuses a file over 5 MiB without reading it', async () => {
  const { services } = await renderImport('places');
  const readBytes = jest.fn();
  services.documentPicker.nextDocument = { name: 'large.csv', byteCount: 5 * 2 ** 20 + 1, readBytes };

  await pressButton(CHOOSE_FILE_LABEL);

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('reads an ambiguous file as Windows-1252 after one tap', async () => {
  const { api, getLastPreviewRequest } = await renderImport('places');
  const restoreRoute = api.failRoute('post', '/imports/preview', new ProblemError(400, 'importEncodingAmbiguous'));
  await pressButton(CHOOSE_FILE_LABEL);
  await screen.findByText(/deliveries.csv isn't saved as UTF-8/);

  restoreRoute();
  await pressButton('Read as Windows-1252');

  await screen.findByText('1 ready');
  expect(getLastPreviewRequest().query).toEqual({ kind: 'places', encoding: 'windows-1252' });
});

it('swaps coordinates after one tap', async () => {
  const { getLastPreviewRequest } = await renderImport('places', { hasSwappedCoordinates: true });
  await pressButton(CHOOSE_FILE_LABEL);

  await pressButton('Swap them');

  await screen.findByText('You swapped latitude and longitude.');
  expect(getLastPreviewRequest().query).toEqual({ kind: 'places', swapCoordinates: true });
});

it('previews again when a column is reassigned', async () => {
  const columns = [
    { header: 'Cliente', sample: 'Farmacia', field: 'name' },
    { header: 'Destino', sample: 'Colonia 1680', field: 'ignored' },
  ];
  const { getLastPreviewRequest } = await renderImport('places', { columns });
  await pressButton(CHOOSE_FILE_LABEL);

  await pressButton(/Columns/);
  await pressButton(/^Destino/);
  await pressControl('radio', 'Address');

  await waitFor(() => expect(getLastPreviewRequest().query.fields).toBe('name,address'));
});

it('names a problem with its row number', async () => {
  await renderImport('places', { rows: [unlocatedRow] });

  await pressButton(CHOOSE_FILE_LABEL);

  expect(await screen.findByRole('button', { name: /Kiosco/ })).toHaveTextContent(/Row 7.*The address wasn't found/);
});

it('imports an uncertain row at the chosen candidate', async () => {
  const candidates = [{ kind: 'address', name: 'Colonia 1682', address: 'Colonia 1682', ...COORDINATE }];
  const rows = [buildInvalidRow('locationUncertain', { lat: undefined, lon: undefined, candidates })];
  const { waitForConfirmation } = await renderImport('places', { rows });
  await pressButton(CHOOSE_FILE_LABEL);

  await pressButton(/Kiosco/);
  await pressButton(/Colonia 1682/);
  await pressButton('Done');
  await pressButton('Import 1 place');

  expect((await waitForConfirmation()).rows).toMatchObject([COORDINATE]);
});

it('asks for a pin when the chosen candidate is a city', async () => {
  const candidates = [{ kind: 'city', name: 'La Serena', address: 'Chile', ...COORDINATE }];
  const rows = [buildInvalidRow('locationUncertain', { lat: undefined, lon: undefined, candidates })];
  await renderImport('places', { rows });
  await pressButton(CHOOSE_FILE_LABEL);

  await pressButton(/Kiosco/);
  await pressButton(/La Serena/);

  expect(await screen.findByText('Press and hold to drop the pin')).toBeOnTheScreen();
  expect(screen.queryByText('This row is ready to import.')).not.toBeOnTheScreen();
});

it("imports a row pinned by hand with the file's name and address", async () => {
  const { waitForConfirmation } = await renderImport('places', { rows: [unlocatedRow] });
  await pressButton(CHOOSE_FILE_LABEL);

  await pressButton(/Kiosco/);
  await fireEvent(screen.getAllByTestId('map-view').at(-1), 'longPress', COORDINATE);
  await pressButton('Done');
  await pressButton('Import 1 place');

  expect((await waitForConfirmation()).rows).toMatchObject([
    { name: 'Kiosco', address: unlocatedRow.address, ...COORDINATE },
  ]);
});

it('assigns every row of an unknown worker at once', async () => {
  const rows = [
    buildInvalidRow('workerUnknown', { workerName: 'Teo' }),
    buildInvalidRow('workerUnknown', { workerName: 'Teo', rowNumber: 8, name: 'Bazar' }),
  ];
  const { waitForConfirmation } = await renderImport('stops', { rows });
  await pressButton(CHOOSE_FILE_LABEL);

  await pressButton(/Row 7/);
  await pressButton('Worker: Choose a worker');
  await pressControl('radio', /Mateo Silva/);
  await pressButton('Done');
  await pressButton('Import 2 stops and notify');

  expect((await waitForConfirmation()).rows.map((row) => row.membershipId)).toEqual([
    WORKER_MEMBERSHIP_ID,
    WORKER_MEMBERSHIP_ID,
  ]);
});

it('asks before leaving out rows with problems', async () => {
  const { waitForConfirmation } = await renderImport('places', {
    rows: [buildImportRow(), unlocatedRow],
  });
  await pressButton(CHOOSE_FILE_LABEL);

  await pressButton('Import 1 place');
  await pressButton('Import the rest');

  expect((await waitForConfirmation()).rows).toMatchObject([{ name: 'Farmacia Central' }]);
});

it('keeps the preview when the confirmation fails', async () => {
  const { api } = await renderImport('places');
  api.failRoute('post', '/imports', new ProblemError(400, 'placeLimitExceeded', { limit: 20000 }));
  await pressButton(CHOOSE_FILE_LABEL);

  await pressButton('Import 1 place');

  expect(await screen.findByText(/up to 20000 places/)).toBeOnTheScreen();
  expect(screen.getByText('Farmacia Central')).toBeOnTheScreen();
});
