import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { wallClock, zoneFrom } from '@jiu-jitsu/domain/localTime';
import type { PlaceZone } from '@jiu-jitsu/domain/schemas/meetups';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/format';

/** What was written offline may not know its zone yet. It is then shown on the device's clock, as it was typed. */
export type Zoned = Partial<PlaceZone>;

export const clockAt = ({ utcOffsets }: Zoned, instant: string | Date) =>
  wallClock(zoneFrom(utcOffsets), new Date(instant));

export const cityOfZone = (timeZone: string) => timeZone.split('/').at(-1)?.replaceAll('_', ' ');

/** The city that the zone is named after, if its clocks differ from the device's at `instant`. */
export function foreignZoneCity({ timeZone, utcOffsets }: Zoned, instant: string | Date): string | undefined {
  const moment = new Date(instant);
  if (zoneFrom(utcOffsets)(moment.getTime()) === -moment.getTimezoneOffset()) return undefined;
  return timeZone && cityOfZone(timeZone);
}

/** Writes instants as the clocks of their place show them. The offsets are the server's, never the device's. */
export function usePlaceTime() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    function day(date: CalendarDate, length: 'short' | 'long' = 'short'): string {
      const isThisYear = date.startsWith(String(new Date().getFullYear()));
      return format.date(date, {
        weekday: length,
        day: 'numeric',
        month: length,
        ...(!isThisYear && { year: 'numeric' }),
      });
    }
    function time(zoned: Zoned, instant: string | Date): string {
      const [shown, city] = [format.timeOfDay(clockAt(zoned, instant).time), foreignZoneCity(zoned, instant)];
      return city ? t('meetup.timeInZone', { time: shown, city }) : shown;
    }
    const dayAndTime = (zoned: Zoned, instant: string | Date) =>
      `${day(clockAt(zoned, instant).date)} · ${time(zoned, instant)}`;
    return { day, time, dayAndTime };
  }, [t, format]);
}
