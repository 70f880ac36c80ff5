import type { ImportPreviewRow, Itinerary, Place, RouteCost, Stop } from '@/types/api.gen';

import { COMPANY_ID, WORKER_MEMBERSHIP_ID } from './accountFixtures';

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 'place-1',
    companyId: COMPANY_ID,
    name: 'Farmacia Central',
    address: 'Av. Uruguay 1120',
    lat: -34.9031,
    lon: -56.1935,
    radiusM: 150,
    alertOnArrival: false,
    contactPhone: '',
    accessNotes: '',
    ...overrides,
  };
}

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  const place = overrides.place ?? buildPlace();
  return {
    id: 'stop-1',
    itineraryId: 'itinerary-1',
    placeId: place.id,
    place,
    seq: 1,
    dueAt: '2027-01-12T12:15:00Z',
    state: 'pending',
    instructions: '',
    note: '',
    hasPhoto: false,
    isAtRisk: false,
    ...overrides,
  };
}

export function buildItinerary(overrides: Partial<Itinerary> = {}): Itinerary {
  return {
    membershipId: WORKER_MEMBERSHIP_ID,
    date: '2027-01-12',
    stops: [],
    version: 1,
    repeatWeekdays: [],
    ...overrides,
  };
}

export function buildRouteCost(overrides: Partial<RouteCost> = {}): RouteCost {
  return { distanceM: 6200, durationSeconds: 3900, lateSeconds: 0, lateStopCount: 0, ...overrides };
}

export function buildImportRow(overrides: Partial<ImportPreviewRow> = {}): ImportPreviewRow {
  const { name, address, lat, lon } = buildPlace();
  return {
    rowNumber: 2,
    name,
    address,
    lat,
    lon,
    contactPhone: '',
    notes: '',
    errors: [],
    candidates: [],
    ...overrides,
  };
}
