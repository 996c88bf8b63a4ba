import { shiftDays } from '@jiu-jitsu/domain/calendar';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ActionRow';
import { WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Choices } from '@/components/form/ChoiceField';
import { Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { Stepper } from '../Stepper';
import { WithAcademy } from '../WithAcademy';
import { useClassWords } from './classWords';
import { Lessons } from './Lessons';
import { useWeeklyClasses } from './useClasses';

const VIEWS = ['dates', 'weekly'] as const;

function WeeklyClasses({ academyId }: { academyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useClassWords();
  const { query, classes } = useWeeklyClasses(academyId);
  return (
    <Stack gap="xs">
      {classes.map((weekly, index) => (
        <Fragment key={weekly.id}>
          {weekly.weekday !== classes[index - 1]?.weekday && (
            <Text variant="label">{words.weekday(weekly.weekday)}</Text>
          )}
          <ActionRow
            icon="edit-2"
            label={weekly.title}
            detail={words.slot(weekly)}
            onPress={() => navigation.navigate('ClassEditor', { id: academyId, classId: weekly.id })}
          />
          {weekly.isWaiting && <WaitingBadge />}
        </Fragment>
      ))}
      {classes.length === 0 && (
        <Loaded query={query}>
          {() => <EmptyState icon="calendar" title={t('classes.none')} body={t('classes.noneBodyOwner')} />}
        </Loaded>
      )}
    </Stack>
  );
}

function Weeks({ academy, isOwner }: { academy: Academy; isOwner: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const from = shiftDays(dateAt(academy, useNow()), 7 * weeksAhead);
  const ends = [from, shiftDays(from, 6)].map((date) => format.date(date, { day: 'numeric', month: 'short' }));
  return (
    <>
      <Stepper
        label={ends.join(' – ')}
        earlierLabel={t('classes.earlierWeek')}
        laterLabel={t('classes.laterWeek')}
        onStep={(step) => setWeeksAhead(weeksAhead + step)}
      />
      <Lessons academy={academy} isOwner={isOwner} from={weeksAhead === 0 ? undefined : from} />
    </>
  );
}

export function ScheduleScreen({ route, navigation }: ScreenProps<'Schedule'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const [view, setView] = useState<(typeof VIEWS)[number]>('dates');
  const title = t('classes.schedule');

  function add(): void {
    setView('weekly');
    navigation.navigate('ClassEditor', { id });
  }

  return (
    <WithAcademy id={id} title={title}>
      {(academy, isOwner) => (
        <Screen title={title} footer={isOwner && <Button icon="plus" label={t('classes.add')} onPress={add} />}>
          <Stack gap="xxs">
            <Text variant="strong">{academy.name}</Text>
            <Text variant="caption">{t('classes.localTimes', { place: academy.regionLabel })}</Text>
          </Stack>
          {isOwner && (
            <Choices
              label={title}
              options={VIEWS.map((value) => ({ value, label: t(`classes.view.${value}`) }))}
              value={view}
              onChange={setView}
            />
          )}
          {view === 'weekly' ? <WeeklyClasses academyId={id} /> : <Weeks academy={academy} isOwner={isOwner} />}
        </Screen>
      )}
    </WithAcademy>
  );
}
