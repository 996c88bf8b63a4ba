import { INBOX_TABS, inboxTabOf, type InboxTab } from '@jiu-jitsu/domain/meetups';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { inboxRead } from '@/api/meetups';
import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Overlay';
import { PagedList, useItems } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { space } from '@/constants/theme';
import { usePagedRead } from '@/hooks/useRead';
import { openSection } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/types';

import { UpcomingList } from '../agenda/UpcomingList';
import { useUnread } from '../messaging/useUnreadCount';
import { InboxTabs } from './InboxTabs';
import { MeetupRow } from './MeetupRow';
import { stateOf, type ShownMeetup } from './meetupState';
import { MoveList } from './MoveControls';
import { useAwaitingCounts } from './useAwaitingCount';
import { useMeetupMoves } from './useMeetupMoves';
import { useShownMeetups } from './useShownMeetups';

interface MeetupListProps {
  tab: InboxTab;
  renderMeetup(meetup: ShownMeetup): ReactElement;
  empty: ReactElement;
}

function MeetupList({ tab, renderMeetup, empty }: MeetupListProps) {
  const query = usePagedRead(inboxRead, tab);
  const all = useShownMeetups(useItems(query));
  const meetups = useMemo(
    () =>
      all
        .filter((meetup) => inboxTabOf(stateOf(meetup), meetup.side, new Date()) === tab)
        .sort((a, b) => (Date.parse(a.startAt) - Date.parse(b.startAt)) * (tab === 'past' ? -1 : 1)),
    [all, tab],
  );
  return (
    <PagedList
      query={query}
      items={meetups}
      renderRow={(meetup) => renderMeetup(meetup)}
      ItemSeparatorComponent={null}
      empty={empty}
    />
  );
}

export function InboxScreen({ route, navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const tab = INBOX_TABS.find((each) => each === route.params?.tab) ?? 'incoming';
  const showTab = (next: InboxTab) => navigation.setParams({ tab: next });
  const { answers, results } = useAwaitingCounts();
  const unread = useUnread();
  const { movesOf, sheet } = useMeetupMoves();
  const [menuFor, setMenuFor] = useState<ShownMeetup>();
  const closeMenu = () => setMenuFor(undefined);

  const list = {
    renderMeetup: (meetup: ShownMeetup, isUnderDay = false) => (
      <MeetupRow
        meetup={meetup}
        moves={movesOf(meetup)}
        isUnread={unread.some(({ subjectId }) => subjectId === meetup.id)}
        isUnderDay={isUnderDay}
        onMore={() => setMenuFor(meetup)}
      />
    ),
    empty: (
      <EmptyState icon="inbox" title={t(`inbox.empty.${tab}`)}>
        <Button kind="outline" icon="search" label={t('inbox.findPartner')} onPress={() => openSection('Search')} />
      </EmptyState>
    ),
  };

  return (
    <Screen title={t('nav.inbox')} width="form" isFixed>
      <View style={styles.content}>
        <View>
          <InboxTabs current={tab} counts={{ incoming: answers, upcoming: results }} onChange={showTab} />
        </View>
        {results > 0 && tab === 'incoming' && answers === 0 && (
          <ActionRow
            icon="award"
            tone="warning"
            label={t('inbox.resultsWaiting', { count: results })}
            onPress={() => showTab('upcoming')}
          />
        )}
        {tab === 'upcoming' ? <UpcomingList {...list} /> : <MeetupList key={tab} tab={tab} {...list} />}
      </View>
      {menuFor && (
        <Sheet title={menuFor.other?.displayName ?? t(`meetup.kinds.${menuFor.kind}`)} onClose={closeMenu}>
          <MoveList moves={movesOf(menuFor)} onChosen={closeMenu} />
        </Sheet>
      )}
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, marginTop: -space.sm } });
