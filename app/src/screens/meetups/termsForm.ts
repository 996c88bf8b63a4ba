import { isCalendarDate } from '@jiu-jitsu/domain/calendar';
import { instantIn, zoneFrom } from '@jiu-jitsu/domain/localTime';
import { checkPresent } from '@jiu-jitsu/domain/problems';

import type { Failure } from '@/api/failure';
import type { Place } from '@/components/form/PlaceField';

import { clockAt, type Zoned } from './placeTime';

/** A start as it is typed, by the clocks of the place. */
export interface StartValues {
  date: string;
  time: string;
}

/** The fields that both editors have. */
export interface TermsValues extends StartValues {
  place: Place | null;
  price: string;
  currency: string;
}

const isTime = (text: string) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export function readStart({ date, time }: StartValues, { utcOffsets }: Zoned): Date | null {
  return isCalendarDate(date) && isTime(time) ? instantIn(zoneFrom(utcOffsets), date, time) : null;
}

export function checkStart(values: StartValues, zoned: Zoned) {
  const { date, time } = values;
  const start = readStart(values, zoned);
  const isSkipped = start && clockAt(zoned, start).time !== time;
  return {
    date: checkPresent(date) ?? (isCalendarDate(date) ? undefined : { code: 'invalid_date' }),
    time: checkPresent(time) ?? (isSkipped ? { code: 'time_skipped' } : undefined),
  };
}

/** Moves the server's problem with the start to the form's time field. */
export function withTimeProblem(failure: Failure): Failure {
  const time = failure.fields?.localStart;
  return time ? { ...failure, fields: { time } } : failure;
}

/** The terms as screen parameters, for going from a challenge to an invite. */
export type CarriedTerms = Partial<Record<Exclude<keyof TermsValues, 'place'> | keyof Place, string>>;

export function carryTerms({ date, time, price, currency, place }: TermsValues): CarriedTerms {
  const terms = { date, time, ...(price && { price, currency }), ...place };
  const entered = Object.entries(terms).filter(([, value]) => value || value === 0);
  return Object.fromEntries(entered.map(([name, value]) => [name, String(value)]));
}

export function readCarried({ date = '', time = '', lat, lng, label, academyId, price, currency }: CarriedTerms) {
  const point = { lat: Number(lat), lng: Number(lng) };
  const place = label && Number.isFinite(point.lat + point.lng) ? { ...point, label, academyId } : null;
  return {
    date: isCalendarDate(date) ? date : '',
    time: isTime(time) ? time : '',
    place,
    ...(price && currency && /^[A-Z]{3}$/.test(currency) && { price, currency }),
  };
}
