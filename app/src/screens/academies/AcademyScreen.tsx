import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { setFollowing } from '@/api/academies';
import { ActionRow } from '@/components/ActionRow';
import { AthleteRow } from '@/components/AthleteRow';
import { Badge, WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Card, Row, Stack } from '@/components/Layout';
import { PlaceView } from '@/components/map/PlaceView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/types';
import type { Shown } from '@/store/outbox/overlays';

import { NextLessons } from './classes/Lessons';
import { PhotoStrip } from './PhotoStrip';
import { WithAcademy } from './WithAcademy';

function Introduction({ academy }: { academy: Shown<Academy> }) {
  const { t } = useTranslation();
  const { run } = useWrite(setFollowing);
  const { isPhone } = useBreakpoint();
  const { id, name, location, region, regionLabel, photoUrl, isFollowing } = academy;
  const summary = { id, name, location, region, regionLabel, photoUrl };
  return (
    <Card gap="sm">
      <Stack gap="xxs">
        <Text variant="title" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text variant="caption">{regionLabel}</Text>
      </Stack>
      <Row gap="xs" wraps>
        <Badge icon="users" label={t('academy.followers', { count: academy.followerCount })} />
        {academy.isWaiting && <WaitingBadge />}
      </Row>
      {academy.description ? <Text selectable>{academy.description}</Text> : null}
      <Button
        kind={isFollowing ? 'outline' : 'filled'}
        icon={isFollowing ? 'user-minus' : 'user-plus'}
        label={t(isFollowing ? 'academy.unfollow' : 'academy.follow')}
        onPress={() => run({ academy: summary, isFollowing: !isFollowing })}
        style={!isPhone && { alignSelf: 'flex-start' }}
      />
    </Card>
  );
}

function Instructors({ academy }: { academy: Academy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { instructors } = academy;
  return instructors.length === 0 ? null : (
    <Card title={t('academy.instructors')} gap="xs">
      {instructors.map((athlete) => (
        <AthleteRow
          key={athlete.id}
          athlete={athlete}
          onPress={() => navigation.navigate('Athlete', { id: athlete.id })}
        />
      ))}
    </Card>
  );
}

export function AcademyScreen({ route, navigation }: ScreenProps<'Academy'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const open = (screen: 'EditAcademy' | 'Schedule' | 'Fees' | 'OwnFees') => ({
    onPress: () => navigation.navigate(screen, { id }),
    trailing: <Icon name="chevron-right" />,
  });
  return (
    <WithAcademy id={id} title={t('academy.title')}>
      {(academy, isOwner) => (
        <Screen title={t('academy.title')}>
          <PhotoStrip urls={academy.photos} />
          <Introduction academy={academy} />
          <Card gap="xxs" style={{ padding: space.xs }}>
            <ActionRow icon="calendar" label={t('classes.schedule')} {...open('Schedule')} />
            {isOwner && <ActionRow icon="credit-card" label={t('fees.title')} {...open('Fees')} />}
            {academy.hasFees && <ActionRow icon="file-text" label={t('fees.own')} {...open('OwnFees')} />}
            {isOwner && <ActionRow icon="edit-2" label={t('academy.edit')} {...open('EditAcademy')} />}
          </Card>
          <NextLessons academy={academy} />
          <Instructors academy={academy} />
          <Card title={t('academy.location')}>
            <PlaceView place={{ ...academy.location, label: academy.regionLabel }} />
          </Card>
        </Screen>
      )}
    </WithAcademy>
  );
}
