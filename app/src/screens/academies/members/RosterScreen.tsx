import { shiftDays } from '@jiu-jitsu/domain/calendar';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { Member } from '@jiu-jitsu/domain/schemas/members';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SearchField } from '@/components/form/SearchField';
import { Row, Stack } from '@/components/Layout';
import { Divider } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { useSettledText } from '@/hooks/useSettledText';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { WithAcademy } from '../WithAcademy';
import { JoinRequests } from './JoinRequests';
import { MemberBadge } from './MemberBadge';
import { MemberRow } from './MemberRow';
import { RosterActions } from './RosterActions';
import { RosterFilters, type RosterFilter } from './RosterFilters';
import { useMatchingMembers, useRoster, type ListedMember } from './useRoster';

const AWAY_DAYS = 21;

function FirstSteps({ academy: { id } }: { academy: Academy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="users" title={t('members.startTitle')} body={t('members.startBody')}>
      <Button
        icon="upload"
        label={t('members.import.title')}
        onPress={() => navigation.navigate('ImportRoster', { id })}
      />
      <Button kind="text" label={t('members.sheet.title')} onPress={() => navigation.navigate('JoinSheet', { id })} />
    </EmptyState>
  );
}

function Roster({ academy }: { academy: Academy }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id } = academy;
  const typing = useSettledText();
  const [filter, setFilter] = useState<RosterFilter>({});
  const { query, members } = useRoster(id, filter.group === 'left' ? 'left' : 'active');

  const awaySince = shiftDays(dateAt(academy, useNow()), -AWAY_DAYS);
  const isAway = ({ lastAttendedOn, joinedOn }: Member) => (lastAttendedOn ?? joinedOn ?? '') <= awaySince;
  const shown = useMatchingMembers(id, members, typing.settled).filter(
    (member) =>
      (!filter.belt || member.belt === filter.belt) &&
      (filter.group !== 'children' || member.isChild) &&
      (filter.group !== 'away' || isAway(member)),
  );
  const isNarrowed = Boolean(typing.settled || filter.group || filter.belt);
  const isOwnerAlone = !isNarrowed && members.length === 1 && academy.role === 'owner';

  const renderRow = (member: ListedMember) => (
    <MemberRow
      member={member}
      aside={
        <View>
          <MemberBadge member={member} />
        </View>
      }
      onPress={() => navigation.navigate('Member', { id, memberId: member.id })}
    >
      {member.lastAttendedOn && isAway(member) && (
        <Text variant="caption" tone="warning">
          {t('members.lastCame', { date: format.date(member.lastAttendedOn) })}
        </Text>
      )}
    </MemberRow>
  );

  return (
    <Screen
      title={t('members.title')}
      isFixed
      footer={
        <Button
          kind={isOwnerAlone ? 'outline' : 'filled'}
          icon="plus"
          label={t('members.add')}
          onPress={() => navigation.navigate('NewMember', { id })}
        />
      }
    >
      <Row gap="xxs" style={{ alignItems: 'flex-end' }}>
        <Stack grows>
          <SearchField label={t('members.search')} typing={typing} />
        </Stack>
        <RosterActions academy={academy} />
      </Row>
      <PagedList
        query={query}
        items={isOwnerAlone ? [] : shown}
        renderRow={renderRow}
        ItemSeparatorComponent={Divider}
        ListHeaderComponentStyle={null}
        header={
          <Stack gap="sm">
            {!isOwnerAlone && <RosterFilters members={members} filter={filter} onChange={setFilter} />}
            {!isNarrowed && <JoinRequests academyId={id} />}
            {shown.length > 0 && !isOwnerAlone && (
              <Text variant="label" aria-live="polite">
                {t('members.count', { count: shown.length })}
              </Text>
            )}
          </Stack>
        }
        empty={
          isOwnerAlone ? <FirstSteps academy={academy} /> : <EmptyState icon="search" title={t('members.noMatch')} />
        }
      />
    </Screen>
  );
}

export function RosterScreen({ route }: ScreenProps<'Roster'>) {
  return (
    <WithAcademy id={route.params.id} title={useTranslation().t('members.title')} least="coach">
      {(academy) => <Roster academy={academy} />}
    </WithAcademy>
  );
}
