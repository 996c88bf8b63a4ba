import { isCalendarDate } from '@jiu-jitsu/domain/calendar';
import { checkPresent } from '@jiu-jitsu/domain/problems';

import type { Place } from '@/components/form/PlaceField';
import { deviceDate, deviceInstant, deviceTime } from '@/utils/deviceTime';

/** A start as it is typed, on the device's clock. */
interface StartValues {
  date: string;
  time: string;
}

/** The fields that both editors have. */
export interface TermsValues extends StartValues {
  place: Place | null;
  price: string;
  currency: string;
}

export const startValues = (startAt: string): StartValues => ({
  date: deviceDate(new Date(startAt)),
  time: deviceTime(new Date(startAt)),
});

export function readStart({ date, time }: StartValues): Date | null {
  const start = deviceInstant(date, time);
  return isCalendarDate(date) && !Number.isNaN(start.getTime()) ? start : null;
}

export function checkStart({ date, time }: StartValues) {
  return {
    date: checkPresent(date) ?? (isCalendarDate(date) ? undefined : { code: 'invalid_date' }),
    time: checkPresent(time),
  };
}

/** The place and time as screen parameters, for going from a challenge to an invite. */
export type CarriedTerms = Partial<Record<'date' | 'time' | 'lat' | 'lng' | 'label' | 'academyId', string>>;

export function carryTerms({ date, time, place }: Omit<TermsValues, 'price' | 'currency'>): CarriedTerms {
  const entered = Object.entries({ date, time, ...place }).filter(([, value]) => value || value === 0);
  return Object.fromEntries(entered.map(([name, value]) => [name, String(value)]));
}

export function readCarried({ date = '', time = '', lat, lng, label, academyId }: CarriedTerms) {
  const point = { lat: Number(lat), lng: Number(lng) };
  const place = label && Number.isFinite(point.lat + point.lng) ? { ...point, label, academyId } : null;
  return { date: isCalendarDate(date) ? date : '', time: /^([01]\d|2[0-3]):[0-5]\d$/.test(time) ? time : '', place };
}
