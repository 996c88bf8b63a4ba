import { shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { ClassDetails } from '@jiu-jitsu/domain/schemas/classes';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/format';

const A_SUNDAY = '2023-12-31';

type Summarized = Pick<ClassDetails, 'title' | 'kind' | 'durationMin'> & { instructorName?: string };

export const joinFacts = (facts: unknown[]) => facts.filter(Boolean).join(' · ');

export function useClassWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const shortDay = (date: CalendarDate) => format.date(date, { day: 'numeric', month: 'short' });
  return {
    weekday: (weekday: number, length: 'long' | 'short' = 'long') =>
      format.date(shiftDays(A_SUNDAY, weekday), { weekday: length }),
    day: (date: CalendarDate) => format.date(date, { weekday: 'long', day: 'numeric', month: 'short' }),
    range: (first: CalendarDate, last: CalendarDate) => [...new Set([first, last])].map(shortDay).join(' – '),
    /** Its kind unless the title says it, how long it is, and who teaches it. */
    summary({ title, kind, durationMin, instructorName }: Summarized) {
      const kindName = kind && t(`classes.kinds.${kind}`);
      const minutes = t('common.minutes', { value: format.number(durationMin) });
      return joinFacts([kindName !== title && kindName, minutes, instructorName]);
    },
  };
}
