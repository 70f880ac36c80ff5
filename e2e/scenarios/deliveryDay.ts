import { getTimestamp, type Fixtures, type Member } from '../support';
import { createPlace, planItinerary, SHOPS } from './planning';
import { DEPOT, startShift } from './shifts';

/** Plays a morning up to 10:20. Mateo is at risk, Diego stale, Lucía at a place, Valeria on a break, Tomás done. */
export async function playDeliveryDay({
  accounts,
  clock,
  server,
}: Pick<Fixtures, 'accounts' | 'clock' | 'server'>): Promise<{ admin: Member; mateo: Member }> {
  const admin = await accounts.createCompany('pro');
  const mateo = await accounts.addMember(admin, 'Mateo Silva');
  const places = await Promise.all(SHOPS.map((shop) => createPlace(admin, { ...shop, alertOnArrival: true })));
  const { stops } = await planItinerary(admin, mateo, places, {
    dueTimes: ['09:15', '09:45', '10:12', '11:00', '11:30'],
  });
  await clock.advanceTo(getTimestamp('10:20'));

  const mateoShift = await startShift(mateo, getTimestamp('08:02'));
  await mateoShift.uploadTrack([
    [getTimestamp('08:02'), DEPOT],
    [getTimestamp('08:40'), { lat: -34.9008, lon: -56.2005 }],
  ]);
  await mateoShift.uploadTrack([
    [getTimestamp('08:58'), { lat: -34.8992, lon: -56.1955 }],
    [getTimestamp('09:10'), places[0]],
    [getTimestamp('09:16'), places[0]],
    [getTimestamp('09:26'), { lat: -34.9026, lon: -56.1878 }],
    [getTimestamp('09:36'), places[1]],
    [getTimestamp('09:42'), places[1]],
  ]);
  await mateo.post(`/stops/${stops[0].id}/complete`, { doneAt: getTimestamp('09:15') });
  await mateo.post(`/stops/${stops[1].id}/fail`, {
    failedAt: getTimestamp('09:41'),
    reason: 'closed',
    note: 'Opens at 11:00',
  });
  await mateoShift.pauseShift(getTimestamp('09:43'));
  await mateoShift.resumeShift(getTimestamp('10:10'));
  await mateoShift.uploadTrack([
    [getTimestamp('10:11'), places[1]],
    [clock.getNow(), { lat: -34.9088, lon: -56.1822 }],
  ]);

  const diegoShift = await startShift(await accounts.addMember(admin, 'Diego Ferreira'), getTimestamp('09:30'));
  await diegoShift.uploadTrack(
    [
      [getTimestamp('09:30'), DEPOT],
      [getTimestamp('10:03'), { lat: -34.9135, lon: -56.1745 }],
    ],
    { batteryPercent: 3 },
  );

  const luciaShift = await startShift(await accounts.addMember(admin, 'Lucía Pereira'), getTimestamp('10:00'));
  await luciaShift.uploadTrack([
    [getTimestamp('10:00'), DEPOT],
    [getTimestamp('10:16'), places[0]],
    [clock.getNow(), places[0]],
  ]);

  const valeria = await accounts.addMember(admin, 'Valeria de los Ángeles Rodríguez Fernández de la Peña Suárez');
  await (await startShift(valeria, getTimestamp('10:02'))).pauseShift(getTimestamp('10:05'));

  const tomasShift = await startShift(await accounts.addMember(admin, 'Tomás Acosta'), getTimestamp('06:00'));
  await tomasShift.uploadTrack([
    [getTimestamp('06:00'), DEPOT],
    [getTimestamp('06:30'), { lat: -34.9063, lon: -56.1985 }],
    [getTimestamp('07:10'), { lat: -34.9054, lon: -56.1848 }],
    [getTimestamp('07:50'), { lat: -34.8925, lon: -56.1872 }],
  ]);
  await tomasShift.endShift(getTimestamp('07:50'));

  await server.runJobs();
  return { admin, mateo };
}
