import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { MemberPage } from '@jiu-jitsu/domain/schemas/members';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { BeltBar, useBeltName } from '@/components/Belt';
import { IconButton } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { ListRow, ListSection } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { MemberBeltActions } from '../../belts/MemberBeltActions';
import { MemberAttendance } from '../classes/MemberAttendance';
import { MemberFees } from '../fees/MemberFees';
import { MemberActions } from './MemberActions';
import { MemberBadge } from './MemberBadge';
import { MemberBelt, useMemberName } from './MemberRow';
import { RecordDetails } from './RecordDetails';
import { WithMember, type OpenedMember } from './WithMember';

function Promotions({ promotions }: Pick<MemberPage, 'promotions'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const beltName = useBeltName();
  return (
    <ListSection title={t('members.promotions')}>
      {promotions.map(({ date, belt, stripes, by }) => (
        <ListRow
          key={date}
          leading={<BeltBar belt={belt} stripes={stripes} />}
          title={beltName(belt, stripes)}
          detail={[format.date(date), by].filter(Boolean).join(' · ')}
        />
      ))}
    </ListSection>
  );
}

function Record({ academy, member }: { academy: Academy; member: OpenedMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useMemberName()(member);
  const { athleteId, promotions = [] } = member;
  return (
    <Screen title={t('members.roles.member')} width="form">
      <Row>
        <Avatar name={name} photoUrl={null} size={64} />
        <Stack gap="xxs" grows>
          <Text variant="heading" role="heading" aria-level={2}>
            {name}
          </Text>
          <MemberBelt belt={member.belt} stripes={member.stripes} />
          <MemberBadge member={member} />
        </Stack>
        <IconButton
          icon="edit-2"
          label={t('members.edit')}
          onPress={() => navigation.navigate('EditMember', { id: academy.id, memberId: member.id })}
        />
      </Row>
      <MemberBeltActions academyId={academy.id} member={member} />
      {member.note ? <Notice icon="lock" text={member.note} /> : null}
      <RecordDetails record={member} />
      {athleteId && (
        <ListRow
          icon="smartphone"
          tone="info"
          title={t('members.profile')}
          onPress={() => navigation.navigate('Athlete', { id: athleteId })}
        />
      )}
      <MemberAttendance academy={academy} member={member} since={promotions[0]?.date} />
      {academy.role === 'owner' && <MemberFees academy={academy} member={member} />}
      {promotions.length > 0 && <Promotions promotions={promotions} />}
      <MemberActions academy={academy} member={member} />
    </Screen>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  return (
    <WithMember {...route.params} title={useTranslation().t('members.roles.member')}>
      {(academy, member) => <Record academy={academy} member={member} />}
    </WithMember>
  );
}
