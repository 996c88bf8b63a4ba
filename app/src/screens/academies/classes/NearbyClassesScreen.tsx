import { windowPhase } from '@jiu-jitsu/domain/attendance';
import { shiftDays } from '@jiu-jitsu/domain/calendar';
import type { NearbyLesson } from '@jiu-jitsu/domain/schemas/classes';
import { CLASS_KINDS, datesFrom, DAY_PARTS, TIMETABLE_LIMITS, type DayPart } from '@jiu-jitsu/domain/timetable';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { DayStrip } from '@/components/DayStrip';
import { Chip } from '@/components/form/ChoiceField';
import { RegionField } from '@/components/form/RegionField';
import { Row, Stack } from '@/components/Layout';
import { Divider, ListRow } from '@/components/ListRow';
import { LocationNotice } from '@/components/LocationNotice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLocate } from '@/hooks/useLocate';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';
import type { Shown } from '@/store/outbox/overlays';

import { Stepper } from '../Stepper';
import { joinFacts, useClassWords } from './classWords';
import { ConfirmButton } from './LessonActions';
import { LessonStatus, LessonTime } from './LessonParts';
import { useNearbyLessons, type NearbySearch } from './useNearbyLessons';

function NearbyRow({ lesson, now }: { lesson: Shown<NearbyLesson>; now: Date }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useClassWords();
  const navigation = useNavigation();
  const { academy, title } = lesson;
  const mayConfirm = lesson.ownStatus !== 'checked_in' && windowPhase(lesson, now) !== 'closed';
  return (
    <View role="group" aria-label={`${title}, ${academy.name}`}>
      <ListRow
        leading={<LessonTime lesson={lesson} />}
        title={title}
        detail={academy.name}
        onPress={() => navigation.navigate('Academy', { id: academy.id })}
        trailing={mayConfirm && <ConfirmButton academy={academy} lesson={lesson} now={now} />}
      >
        <Text variant="caption">
          {joinFacts([
            t('nearby.distance', { value: format.number(lesson.distanceKm) }),
            words.summary(lesson),
            lesson.welcomesVisitors && t('classes.welcomesVisitors'),
          ])}
        </Text>
        <LessonStatus lesson={lesson} />
      </ListRow>
    </View>
  );
}

function Filters({ search: { filters, setFilters } }: { search: NearbySearch }) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const { kind, part, welcomesVisitors } = filters;
  return (
    <ScrollView
      horizontal={isPhone}
      role="group"
      aria-label={t('nearby.filters')}
      contentContainerStyle={[styles.chips, !isPhone && styles.wrapped]}
    >
      <Chip
        label={t('classes.welcomesVisitors')}
        isSelected={Boolean(welcomesVisitors)}
        onPress={() => setFilters({ ...filters, welcomesVisitors: !welcomesVisitors || undefined })}
      />
      {CLASS_KINDS.map((each) => (
        <Chip
          key={each}
          label={t(`classes.kinds.${each}`)}
          isSelected={kind.includes(each)}
          onPress={() =>
            setFilters({ ...filters, kind: CLASS_KINDS.filter((one) => kind.includes(one) !== (one === each)) })
          }
        />
      ))}
      {(Object.keys(DAY_PARTS) as DayPart[]).map((each) => (
        <Chip
          key={each}
          label={t(`nearby.parts.${each}`)}
          isSelected={part === each}
          onPress={() => setFilters({ ...filters, part: part === each ? undefined : each })}
        />
      ))}
    </ScrollView>
  );
}

function PlaceChoice({ search }: { search: NearbySearch }) {
  const { t } = useTranslation();
  const { locate, cancel, isLocating, problem } = useLocate((point) => search.setPlace({ point, source: 'you' }));
  return (
    <Stack gap="xs" style={styles.place}>
      <Row gap="xxs" style={styles.placeRow}>
        <Stack grows>
          <RegionField
            floats
            kind="city"
            label={t('nearby.city')}
            placeholder={t('nearby.anotherCity')}
            testID="nearby-city"
            value={search.place.city ?? null}
            onChange={(city) => {
              cancel();
              search.setPlace({ city });
            }}
          />
        </Stack>
        <IconButton icon="crosshair" label={t('nearby.nearMe')} disabled={isLocating} onPress={locate} />
      </Row>
      <LocationNotice problem={problem} />
    </Stack>
  );
}

/** One day's classes across the academies near a city or a position. */
export function NearbyClassesScreen({ route, navigation }: ScreenProps<'NearbyClasses'>) {
  const { t } = useTranslation();
  const words = useClassWords();
  const search = useNearbyLessons(route.params);
  const { query, lessons, now, today, date, setDate, firstDay, place, city, isFiltered } = search;
  const km = TIMETABLE_LIMITS.nearKm;

  const header = (
    <Stack gap="xs">
      <Stepper
        label={words.range(firstDay, shiftDays(firstDay, 6))}
        earlierLabel={t('classes.earlierWeek')}
        laterLabel={t('classes.laterWeek')}
        isAtStart={firstDay === today}
        onStep={(step) => setDate(shiftDays(date, 7 * step))}
      />
      <DayStrip
        label={t('classes.weekday')}
        days={datesFrom(firstDay, 7)}
        value={date}
        today={today}
        onChange={setDate}
      />
      <Filters search={search} />
      <Text variant="caption">
        {place.source ? t(`nearby.around.${place.source}`, { km }) : t('nearby.around.city', { km, place: city?.name })}
      </Text>
    </Stack>
  );

  return (
    <Screen title={t('nearby.title')} isFixed>
      <PlaceChoice search={search} />
      <PagedList
        query={query}
        items={lessons}
        header={header}
        renderRow={(lesson) => <NearbyRow lesson={lesson} now={now} />}
        ItemSeparatorComponent={Divider}
        empty={
          <EmptyState icon="calendar" title={t('classes.noneThatDay')} body={t('nearby.noneBody')}>
            {isFiltered ? (
              <Button kind="outline" label={t('nearby.clearFilters')} onPress={() => search.setFilters({ kind: [] })} />
            ) : (
              <Button
                kind="outline"
                icon="plus"
                label={t('nearby.addAcademy')}
                onPress={() => navigation.navigate('NewAcademy')}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  place: { zIndex: 1 },
  placeRow: { alignItems: 'flex-end', zIndex: 1 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { gap: space.xs, paddingVertical: space.xxs },
});
