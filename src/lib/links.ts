import type { Coordinates } from './coordinates';

export function buildPhoneUrl(phoneNumber: string): string {
  // "(0)" after a country code marks the trunk prefix, which an international call omits.
  const dialledNumber = phoneNumber.replace(/(\d\s*)\(\s*0\s*\)/, '$1');
  return `tel:${dialledNumber.replace(/[^\d+]/g, '')}`;
}

/** Opens walking directions in the platform's own map app. */
export function buildDirectionsUrl({ lat, lon }: Coordinates, platform: string): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}&travelmode=walking`;
}
