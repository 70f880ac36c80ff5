import { inputLimits } from '@/constants/inputLimits.gen';
import type { AddressMatch, PlaceInput } from '@/types/api.gen';

export const DEFAULT_RADIUS_M = 150;

/** Returns the first `maxLength` code points of `text`, which is how the API counts characters. */
export function truncateText(text: string, { maxLength }: { maxLength: number }): string {
  return [...text].slice(0, maxLength).join('');
}

export function getAddressWithoutName({ name, address }: AddressMatch): string {
  return address === name ? '' : address.replace(`${name}, `, '');
}

export function convertMatchToPlace(match: AddressMatch): PlaceInput {
  const { kind, name, lat, lon } = match;
  const address = kind === 'business' ? getAddressWithoutName(match) : match.address;
  return {
    name: truncateText(name, inputLimits.Name),
    address: truncateText(address, inputLimits.StreetAddress),
    lat,
    lon,
    alertOnArrival: false,
  };
}
