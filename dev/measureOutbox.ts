/** Prints the size of a 14-hour outbox at highway speed, and the cost of queuing a point at its start and end. */
import { millisecondsInHour } from 'date-fns/constants';

import { createServerClock } from '@/services/serverClock';
import { DocumentStore } from '@/services/tracking/documentStore';
import { WorkdayLog } from '@/services/tracking/workdayLog';

import { consoleCrashReporter } from './fakes/crashReporter';
import { createFakeStorage } from './fakes/storage';

const POINT_INTERVAL_MS = 2000;
const POINT_COUNT = (14 * millisecondsInHour) / POINT_INTERVAL_MS;
const SAMPLE_SIZE = 100;

async function main(): Promise<void> {
  const storage = createFakeStorage();
  let writtenLengths: number[] = [];
  const setItem = (key: string, value: string): Promise<void> => {
    writtenLengths.push(value.length);
    return storage.setItem(key, value);
  };
  const store = new DocumentStore({ ...storage, setItem }, consoleCrashReporter, crypto.randomUUID());
  const log = await WorkdayLog.open(store, createServerClock(storage));
  const shiftId = crypto.randomUUID();
  await log.recordEvents([{ type: 'startShift', shiftId, recordedAtMs: Date.now() }]);

  async function queuePoints(pointCount: number): Promise<{ writesPerPoint: number; bytesPerPoint: number }> {
    writtenLengths = [];
    for (let index = 0; index < pointCount; index += 1) {
      const recordedAtMs = log.state.latestRecordedAtMs + POINT_INTERVAL_MS;
      const point = { recordedAtMs, lat: -34.123456, lon: -103.123456, accuracyM: 12.5, speedMps: 30.1 };
      await log.recordEvents([{ type: 'point', shiftId, ...point }]);
    }
    const writtenBytes = writtenLengths.reduce((sum, length) => sum + length);
    return { writesPerPoint: writtenLengths.length / pointCount, bytesPerPoint: Math.round(writtenBytes / pointCount) };
  }

  const emptyOutbox = await queuePoints(SAMPLE_SIZE);
  await queuePoints(POINT_COUNT - 2 * SAMPLE_SIZE);
  const fullOutbox = await queuePoints(SAMPLE_SIZE);
  const storedBytes = [...storage.items].flat().join('').length;
  console.log(JSON.stringify({ pointCount: log.outbox.pointCount, storedBytes, emptyOutbox, fullOutbox }));
}

void main();
