import { windowPhase } from '@jiu-jitsu/domain/attendance';
import { shiftDays } from '@jiu-jitsu/domain/calendar';
import { totalsOf } from '@jiu-jitsu/domain/fees';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { datesFrom, SPILL_OVER_DAYS } from '@jiu-jitsu/domain/timetable';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { sumsOf } from '../fees/feeWords';
import { debtsOf, useFeeAccounts } from '../fees/useFeeAccounts';
import { useClassWords } from './classWords';
import { LessonRows } from './Lessons';
import { useLessonSheet } from './LessonSheet';
import { KeepListsOnDevice } from './useClassLists';
import { useTimetable } from './useTimetable';

function OverdueRow({ academy }: { academy: Academy }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { accounts, isWhole, today } = useFeeAccounts(academy);
  const debts = accounts.map((account) => debtsOf(account, today)).filter((months) => months.length > 0);
  return isWhole && debts.length > 0 ? (
    <ListRow
      icon="alert-circle"
      tone="danger"
      title={t('fees.overdueSum', { amount: sumsOf(format, totalsOf(debts.flat()), 'overdue') })}
      detail={t('fees.debtors', { count: debts.length })}
      onPress={() => navigation.navigate('Fees', { id: academy.id, status: 'overdue' })}
    />
  ) : null;
}

/** What staff have to see to today. `children` are further rows, such as the requests to join. */
export function StaffToday({ academy, children }: { academy: Academy; children?: ReactNode }) {
  const { t } = useTranslation();
  const words = useClassWords();
  const { query, lessonsFor, now, today } = useTimetable(academy);
  const lessons = lessonsFor(datesFrom(shiftDays(today, -SPILL_OVER_DAYS), SPILL_OVER_DAYS + 2)).filter(
    (lesson) => lesson.date === today || windowPhase(lesson, now) === 'open',
  );
  const { open, sheet } = useLessonSheet(academy, lessons);
  return (
    <Card gap="xxs" testID="today" style={{ padding: space.md }}>
      <Row wraps style={{ justifyContent: 'space-between' }}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('classes.today')}
        </Text>
        <Text variant="caption">{words.day(today)}</Text>
      </Row>
      <Loaded query={query}>{() => <LessonRows academy={academy} lessons={lessons} now={now} onOpen={open} />}</Loaded>
      {query.currentData && lessons.length === 0 && <Text variant="caption">{t('classes.noneThatDay')}</Text>}
      {children}
      {academy.role === 'owner' && <OverdueRow academy={academy} />}
      <KeepListsOnDevice academy={academy} />
      {sheet}
    </Card>
  );
}
