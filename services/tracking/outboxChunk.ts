import type { CommandEntry, OutboxEntry } from './outboxEntry';

type StoredPoint = [
  sequence: number,
  shiftIndex: number,
  recordedAtMs: number,
  lat: number,
  lon: number,
  accuracyM: number,
  speedMps: number | null,
];

/** Points are tuples, a third of the size of objects, so that several days fit in Android's 6 MB. */
export interface StoredChunk {
  shiftIds: string[];
  entries: (StoredPoint | CommandEntry)[];
}

export function encodeChunk(entries: OutboxEntry[]): StoredChunk {
  const shiftIds = [...new Set(entries.flatMap((entry) => (entry.type === 'point' ? entry.shiftId : [])))];
  return {
    shiftIds,
    entries: entries.map((entry) => {
      if (entry.type !== 'point') return entry;
      const { sequence, shiftId, recordedAtMs, lat, lon, accuracyM, speedMps } = entry;
      return [sequence, shiftIds.indexOf(shiftId), recordedAtMs, lat, lon, accuracyM, speedMps];
    }),
  };
}

export function decodeChunk({ shiftIds, entries }: StoredChunk): OutboxEntry[] {
  return entries.map((entry) => {
    if (!Array.isArray(entry)) return entry;
    const [sequence, shiftIndex, recordedAtMs, lat, lon, accuracyM, speedMps] = entry;
    return { type: 'point', sequence, shiftId: shiftIds[shiftIndex], recordedAtMs, lat, lon, accuracyM, speedMps };
  });
}
