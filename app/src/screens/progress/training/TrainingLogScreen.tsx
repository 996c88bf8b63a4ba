import { isCalendarDate } from '@jiu-jitsu/domain/calendar';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SessionEntry } from '@/api/training';
import { WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/form/SearchField';
import { Stack } from '@/components/Layout';
import { Divider, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { radii, tones } from '@/constants/theme';
import { useSettledText } from '@/hooks/useSettledText';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';
import type { Shown } from '@/store/outbox/overlays';

import { OwnActivity } from './ActivitySummary';
import { MatHours } from './MatHours';
import { useFilteredSessions } from './useTraining';

function SessionRow({ session }: { session: Shown<SessionEntry> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, type, attire, date, durationMin, notes, isWaiting } = session;
  return (
    <ListRow
      testID="session"
      leading={
        <View aria-hidden style={styles.day}>
          <Text variant="label" tone="brand" isCentered numberOfLines={1}>
            {format.date(date, { weekday: 'short' })}
          </Text>
          <Text variant="heading" tone="brand" isCentered>
            {format.number(Number(date.slice(8)))}
          </Text>
        </View>
      }
      title={[t(`training.types.${type}`), attire && t(`styles.${attire}`)].filter(Boolean).join(' · ')}
      detail={`${format.date(date)} · ${t('common.minutes', { value: format.number(durationMin) })}`}
      onPress={() => navigation.navigate('EditSession', { id })}
    >
      {notes ? <Text numberOfLines={3}>{notes}</Text> : null}
      {isWaiting && <WaitingBadge />}
    </ListRow>
  );
}

const CHARTS = ['streak', 'hours'] as const;

export function TrainingLogScreen({ navigation, route: { params } }: ScreenProps<'TrainingLog'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chart, setChart] = useState<(typeof CHARTS)[number]>('streak');
  const typing = useSettledText();
  const date = params?.date && isCalendarDate(params.date) ? params.date : undefined;
  const { query, sessions, isPartial } = useFilteredSessions(date ? { date } : { q: typing.settled });
  const isFiltered = date !== undefined || typing.settled !== '';
  const openDay = (day: string | undefined) => navigation.setParams({ date: day });

  const charts = (
    <>
      <SegmentedControl
        label={t('nav.trainingLog')}
        options={CHARTS.map((value) => ({ value, label: t(`training.charts.${value}`) }))}
        value={chart}
        onChange={setChart}
      />
      {chart === 'streak' ? <OwnActivity openDay={date} onOpenDay={openDay} /> : <MatHours />}
    </>
  );
  const header = (
    <Stack gap="sm">
      {date ? null : (
        <SearchField
          label={t('training.search')}
          placeholder={t('training.searchHint')}
          typing={typing}
          testID="notes-search"
        />
      )}
      {typing.text === '' || date ? charts : null}
      {date && (
        <Button
          kind="outline"
          icon="x"
          label={format.date(date)}
          spokenLabel={t('training.showAll')}
          onPress={() => openDay(undefined)}
        />
      )}
      {isPartial && <Notice tone="warning" text={t('training.notLoaded')} />}
    </Stack>
  );

  return (
    <Screen
      title={t('nav.trainingLog')}
      isFixed
      footer={
        <Button icon="plus" label={t('training.add')} onPress={() => navigation.navigate('NewSession', { date })} />
      }
    >
      <PagedList
        query={query}
        items={sessions}
        tabIndex={0}
        header={header}
        ItemSeparatorComponent={Divider}
        empty={
          isFiltered ? (
            <EmptyState icon="search" title={t('training.noMatch')} />
          ) : (
            <EmptyState icon="calendar" title={t('training.empty')} body={t('training.emptyBody')} />
          )
        }
        renderRow={(session) => <SessionRow session={session} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { width: 48, height: 48, justifyContent: 'center', borderRadius: radii.md, backgroundColor: tones.brand.tint },
});
