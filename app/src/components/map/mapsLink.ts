import type { Point } from '@jiu-jitsu/domain/geo';
import { Platform } from 'react-native';

function deviceKind(): string {
  if (Platform.OS !== 'web') return Platform.OS;
  if (/Android/.test(navigator.userAgent)) return 'android';
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'ios' : 'other';
}

/** An address that opens the device's maps app at `point`, or a public map where there is no such app. */
export function mapsLink({ lat, lng }: Point): string {
  const at = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const kind = deviceKind();
  if (kind === 'ios') return `https://maps.apple.com/?daddr=${at}`;
  return kind === 'android' ? `geo:${at}?q=${at}` : `https://www.openstreetmap.org/directions?to=${at}`;
}
