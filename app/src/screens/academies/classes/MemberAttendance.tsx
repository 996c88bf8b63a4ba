import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { memberAttendanceRead } from '@/api/classes';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { ListRow, ListSection } from '@/components/ListRow';
import { useItems } from '@/components/PagedList';
import { Loaded } from '@/components/States';
import { usePagedRead } from '@/hooks/useRead';
import { useFormat } from '@/i18n/format';

import { joinFacts } from './classWords';

const SHOWN_AT_FIRST = 3;

interface MemberAttendanceProps {
  academy: { id: string };
  member: { id: string };
  /** The date of the member's last promotion. */
  since?: CalendarDate | null;
}

/** For staff, on a member's page: how many classes they came to, and the latest ones. */
export function MemberAttendance({ academy, member, since }: MemberAttendanceProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = usePagedRead(memberAttendanceRead, {
    academyId: academy.id,
    memberId: member.id,
    since: since ?? undefined,
  });
  const attended = useItems(query);
  const [isExpanded, setIsExpanded] = useState(false);
  const shown = isExpanded ? attended : attended.slice(0, SHOWN_AT_FIRST);
  return (
    <Loaded query={query}>
      {({ pages: [{ total, totalSince } = { total: 0, totalSince: 0 }] }) => (
        <Stack gap="xxs">
          <ListSection title={t('attendance.history')}>
            <ListRow
              icon="check-square"
              title={t('attendance.total', { value: format.number(total) })}
              detail={since ? t('attendance.sincePromotion', { value: format.number(totalSince) }) : undefined}
            />
            {shown.map(({ id, title, date, startTime }) => (
              <ListRow key={id} title={title} aside={joinFacts([format.date(date), format.timeOfDay(startTime)])} />
            ))}
          </ListSection>
          {shown.length < total && (
            <Button
              kind="text"
              label={t('attendance.showMore')}
              isBusy={query.isFetching}
              onPress={isExpanded ? query.fetchNextPage : () => setIsExpanded(true)}
            />
          )}
        </Stack>
      )}
    </Loaded>
  );
}
