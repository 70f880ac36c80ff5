import { inputLimits } from '@/constants/inputLimits.gen';
import type { AddressMatch, PlaceInput } from '@/types/api.gen';

export const DEFAULT_RADIUS_M = 150;

/** Returns the first `maxLength` code points of `text`, which is how the API counts characters. */
export function truncateText(text: string, { maxLength }: { maxLength: number }): string {
  return [...text].slice(0, maxLength).join('');
}

export function convertMatchToPlace({ name, address, lat, lon }: AddressMatch): PlaceInput {
  return {
    name: truncateText(name, inputLimits.Name),
    address: truncateText(address, inputLimits.StreetAddress),
    lat,
    lon,
    alertOnArrival: false,
  };
}
