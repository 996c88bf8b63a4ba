import { inboxTabOf } from '@jiu-jitsu/domain/meetups';
import type { PlannedLesson } from '@jiu-jitsu/domain/schemas/agenda';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { IconTile } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { Fact, inLine } from '../meetups/MeetupParts';
import { InboxRow, ROW_PICTURE_SIZE } from '../meetups/InboxRow';
import { stateOf, type ShownMeetup } from '../meetups/meetupState';
import { clockAt, usePlaceTime } from '../meetups/placeTime';
import { useAddToCalendar } from './useAddToCalendar';
import { useAgenda } from './useAgenda';

function LessonRow({ lesson }: { lesson: PlannedLesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addToCalendar = useAddToCalendar();
  const minutes = t('common.minutes', { value: useFormat().number(lesson.durationMin) });
  return (
    <InboxRow
      picture={<IconTile name="users" tone="success" size={ROW_PICTURE_SIZE} />}
      title={lesson.title}
      status={{ label: t('agenda.class'), tone: 'success' }}
      when={usePlaceTime().time(lesson, lesson.startAt)}
      onPress={() => navigation.navigate('Schedule', { id: lesson.academyId, date: lesson.date })}
      trailing={<IconButton icon="calendar" label={t('calendar.add')} onPress={() => addToCalendar(lesson.id)} />}
    >
      <Fact isSmall icon="map-pin" text={inLine(minutes, lesson.academyName)} lines={2} />
    </InboxRow>
  );
}

interface UpcomingListProps {
  renderMeetup(meetup: ShownMeetup, isUnderDay: boolean): ReactElement;
  empty: ReactElement;
}

/** Challenges that wait for a result, and then meetups and confirmed classes by day. */
export function UpcomingList({ renderMeetup, empty }: UpcomingListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day } = usePlaceTime();
  const { query, meetups, plans } = useAgenda();
  const now = new Date();

  const started = meetups
    .filter((meetup) => meetup.status !== 'accepted' && inboxTabOf(stateOf(meetup), meetup.side, now) === 'upcoming')
    .map((meetup) => ({ id: meetup.id, heading: t('agenda.toSettle'), meetup, isUnderDay: false }));
  const planned = plans.map((plan) => {
    const { date } = clockAt(plan, plan.startAt);
    const heading = date === clockAt({}, now).date ? t('agenda.today') : day(date, 'long');
    // An invite that waits for an answer to a new time stands under its agreed day, and names the other.
    return { ...plan, heading, isUnderDay: 'meetup' in plan && plan.meetup.status === 'accepted' };
  });
  const rows = [...started, ...planned];

  return (
    <PagedList
      query={{ ...query, currentData: query.currentData && { pages: [] }, hasNextPage: false, fetchNextPage() {} }}
      items={rows}
      ItemSeparatorComponent={null}
      renderRow={(row, index) => (
        <>
          {row.heading !== rows[index - 1]?.heading && (
            <Text variant="label" role="heading" aria-level={2} style={styles.heading}>
              {row.heading}
            </Text>
          )}
          {'meetup' in row ? renderMeetup(row.meetup, row.isUnderDay) : <LessonRow lesson={row.lesson} />}
        </>
      )}
      empty={empty}
      {...(rows.length > 0 &&
        !query.error && {
          ListFooterComponent: (
            <Button
              kind="text"
              icon="calendar"
              label={t('calendar.title')}
              onPress={() => navigation.navigate('Calendar')}
              style={styles.heading}
            />
          ),
        })}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.md } });
