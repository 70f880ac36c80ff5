import type { ClientPlatform, Coordinate } from '@/types/api.gen';

/** Android's `geo:` scheme lets the worker choose their navigation app. iOS has no such scheme. */
export function getDirectionsUrl({ lat, lon }: Coordinate, platform: ClientPlatform): string {
  const destination = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return platform === 'android'
    ? `geo:${destination}?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
}

/** `phoneNumber` is free text. Its first number is dialled, so an extension or a second number is ignored. */
export function getCallUrl(phoneNumber: string): string {
  const firstNumber = /\+?\d[\d\s().-]*/.exec(phoneNumber)?.[0] ?? '';
  return `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}
