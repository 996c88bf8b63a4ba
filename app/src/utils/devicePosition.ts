import type { Point } from '@jiu-jitsu/domain/geo';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { sleep } from './timing';

const FIX_TIMEOUT_MS = 15_000;

/** `approximate` is a permission that hides the exact position. `imprecise` is a poor fix, as indoors. */
export type LocationProblem = 'denied' | 'unavailable' | 'approximate' | 'imprecise';

export interface PositionRequest {
  /** May show the system's prompt. */
  ask?: boolean;
  /** A position that is not good to this many metres is a problem. */
  withinM?: number;
}

type Located = { position: Point; problem?: undefined } | { position?: undefined; problem: LocationProblem };

/** Where the device is, or why that is not known. */
export async function locateDevice({ ask = false, withinM }: PositionRequest = {}): Promise<Located> {
  try {
    const permission = await (ask ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
    if (!permission.granted) return { problem: 'denied' };
    const isApproximate = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    if (withinM && isApproximate) return { problem: 'approximate' };

    // In a browser, expo-location accepts a fix of any age unless `maximumAge` says otherwise.
    const options = { accuracy: withinM ? Accuracy.High : Accuracy.Balanced, maximumAge: 0 };
    const fix = await Promise.race([getCurrentPositionAsync(options), sleep(FIX_TIMEOUT_MS)]);
    if (!fix) return { problem: 'unavailable' };
    if (withinM && (fix.coords.accuracy ?? 0) > withinM) return { problem: 'imprecise' };
    return { position: { lat: fix.coords.latitude, lng: fix.coords.longitude } };
  } catch {
    return { problem: 'unavailable' };
  }
}

/** For where it does not matter why there is no position. */
export async function devicePosition(request?: PositionRequest): Promise<Point | null> {
  return (await locateDevice(request)).position ?? null;
}
