import type { Point } from '@jiu-jitsu/domain/geo';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { sleep } from './timing';

const FIX_TIMEOUT_MS = 15_000;

/** Where the device is, or null if that is denied or unknown. Only `ask` may show the system's prompt. */
export async function devicePosition({ ask = false, precise = false } = {}): Promise<Point | null> {
  try {
    const { granted } = await (ask ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
    if (!granted) return null;
    // In a browser, expo-location accepts a fix of any age unless `maximumAge` says otherwise.
    const options = { accuracy: precise ? Accuracy.High : Accuracy.Balanced, maximumAge: 0 };
    const fix = await Promise.race([getCurrentPositionAsync(options), sleep(FIX_TIMEOUT_MS)]);
    return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : null;
  } catch {
    return null;
  }
}
