import { INBOX_TABS, inboxTabOf, type InboxTab } from '@jiu-jitsu/domain/meetups';
import type { Meetup } from '@jiu-jitsu/domain/schemas/meetups';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { inboxRead } from '@/api/meetups';
import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { Card, Stack } from '@/components/Layout';
import { PagedList, useItems } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Touchable } from '@/components/Touchable';
import { radii, space } from '@/constants/theme';
import { usePagedRead } from '@/hooks/useRead';
import { openSection } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/types';

import { InboxTabs } from './InboxTabs';
import { MeetupBadges, MeetupFacts, OtherParty, STATUS_TONES, TurnLine } from './MeetupParts';
import { stateOf, type ShownMeetup } from './meetupState';
import { MoveButtons } from './MoveButtons';
import { NewTimeSheet } from './NewTimeSheet';
import { useAwaitingCounts } from './useAwaitingCount';
import { useShownMeetups } from './useShownMeetups';

function useInbox(tab: InboxTab) {
  const query = usePagedRead(inboxRead, tab);
  const all = useShownMeetups(useItems(query));
  const meetups = useMemo(
    () =>
      all
        .filter((meetup) => inboxTabOf(stateOf(meetup), meetup.side, new Date()) === tab)
        .sort((a, b) => (Date.parse(a.startAt) - Date.parse(b.startAt)) * (tab === 'past' ? -1 : 1)),
    [all, tab],
  );
  return { query, meetups };
}

function InboxCard({ meetup, onProposeTime }: { meetup: ShownMeetup; onProposeTime(): void }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate(meetup.kind === 'invite' ? 'Invite' : 'Challenge', { id: meetup.id });
  return (
    <Card edge={STATUS_TONES[meetup.status]} gap="sm">
      <Touchable onPress={open} testID="inbox-item" style={styles.summary}>
        <MeetupBadges meetup={meetup} />
        <OtherParty meetup={meetup} />
        <MeetupFacts meetup={meetup} noteLines={2} />
        <TurnLine meetup={meetup} />
      </Touchable>
      <MoveButtons meetup={meetup} onProposeTime={onProposeTime} />
    </Card>
  );
}

export function InboxScreen({ route, navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const tab = INBOX_TABS.find((each) => each === route.params?.tab) ?? 'incoming';
  const showTab = (next: InboxTab) => navigation.setParams({ tab: next });
  const { query, meetups } = useInbox(tab);
  // Fetched whichever tab is open, so that the place and time are on the device on the way there.
  usePagedRead(inboxRead, 'upcoming');
  const { answers, results } = useAwaitingCounts();
  const [rescheduling, setRescheduling] = useState<Meetup | null>(null);

  return (
    <Screen title={t('nav.inbox')} width="form" isFixed>
      <Stack gap="xs">
        <InboxTabs current={tab} counts={{ incoming: answers, upcoming: results }} onChange={showTab} />
        {results > 0 && tab !== 'upcoming' && (
          <ActionRow
            icon="award"
            tone="warning"
            label={t('inbox.resultsWaiting', { count: results })}
            onPress={() => showTab('upcoming')}
          />
        )}
      </Stack>
      <PagedList
        key={tab}
        query={query}
        items={meetups}
        renderRow={(meetup) => <InboxCard meetup={meetup} onProposeTime={() => setRescheduling(meetup)} />}
        empty={
          <EmptyState icon="inbox" title={t(`inbox.empty.${tab}`)}>
            <Button kind="outline" icon="search" label={t('inbox.findPartner')} onPress={() => openSection('Search')} />
          </EmptyState>
        }
      />
      {rescheduling && <NewTimeSheet meetup={rescheduling} onClose={() => setRescheduling(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.xs, borderRadius: radii.sm } });
