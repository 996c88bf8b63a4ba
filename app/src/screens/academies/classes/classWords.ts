import { shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { WeeklyClass } from '@jiu-jitsu/domain/schemas/classes';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/format';

const A_SUNDAY = '2023-12-31';

type Slot = Pick<WeeklyClass, 'startTime' | 'durationMin'> & Partial<Pick<WeeklyClass, 'instructorName'>>;

export function useClassWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    weekday: (weekday: number) => format.date(shiftDays(A_SUNDAY, weekday), { weekday: 'long' }),
    day: (date: CalendarDate) => format.date(date, { weekday: 'long', day: 'numeric', month: 'short' }),
    /** When, how long and with whom. */
    slot: ({ startTime, durationMin, instructorName }: Slot) =>
      [format.timeOfDay(startTime), t('common.minutes', { value: format.number(durationMin) }), instructorName]
        .filter(Boolean)
        .join(' · '),
  };
}
