import type { Itinerary, Place, PlaceInput } from '@/types/api.gen';

import { getTimestamp, type Member, type Session, TEST_DATE } from '../support';

/** Five invented shops in central Montevideo, from west to east. */
export const SHOPS = [
  { name: 'Farmacia Central', address: 'Av. Uruguay 1120', lat: -34.9028, lon: -56.1931 },
  { name: 'Panadería del Sol', address: 'Maldonado 1345', lat: -34.9094, lon: -56.1861 },
  { name: 'Ferretería Cordón', address: 'Colonia 1680', lat: -34.9021, lon: -56.1787 },
  { name: 'Óptica Palermo', address: 'Durazno 1902', lat: -34.9104, lon: -56.1724 },
  { name: 'Librería Rodó', address: 'Chaná 2140', lat: -34.9032, lon: -56.1664 },
];

const DUE_TIMES = ['09:15', '09:45', '10:15', '11:00', '11:30'];

export function createPlace(admin: Session, overrides: Partial<PlaceInput> = {}): Promise<Place> {
  return admin.post('/places', { ...SHOPS[0], alertOnArrival: false, ...overrides });
}

export function createShops(admin: Session): Promise<Place[]> {
  return Promise.all(SHOPS.map((shop) => createPlace(admin, shop)));
}

export function getItinerary(admin: Session, worker: Member, date: string = TEST_DATE): Promise<Itinerary> {
  return admin.get(`/itineraries/${worker.membershipId}/${date}`);
}

interface ItineraryOptions {
  date?: string;
  /** The local due time of each place. The default is 09:15, 09:45, 10:15, 11:00 and 11:30. */
  dueTimes?: string[];
  instructions?: string[];
}

/** Replaces the worker's itinerary with one stop at each of `places`. */
export function planItinerary(
  admin: Session,
  worker: Member,
  places: Place[],
  { date = TEST_DATE, dueTimes = DUE_TIMES, instructions = [] }: ItineraryOptions = {},
): Promise<Itinerary> {
  const stops = places.map((place, index) => ({
    placeId: place.id,
    dueAt: getTimestamp(dueTimes[index], date),
    instructions: instructions.at(index),
  }));
  return admin.put(`/itineraries/${worker.membershipId}/${date}`, { stops });
}
