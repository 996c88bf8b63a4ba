import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AthleteFacts } from '@/components/AthleteFacts';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { BeltWithName } from '@/components/Belt';
import { Card, Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { BeltStatus } from '../belts/BeltStatus';
import { ProfileAbout } from './ProfileFacts';

interface ProfileCardProps {
  athlete: PublicProfile;
  /** The actions on this athlete. */
  children: ReactNode;
}

export function ProfileCard({ athlete, children }: ProfileCardProps) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  return (
    <Card gap={isPhone ? 'md' : 'xl'} style={!isPhone && styles.sideBySide}>
      <Stack grows={!isPhone}>
        <Row gap="md">
          <Avatar name={athlete.displayName} photoUrl={athlete.photoUrl} size={isPhone ? 80 : 112} />
          <Stack gap={isPhone ? 'xxs' : 'xs'} grows>
            <Text variant="title" role="heading" aria-level={2}>
              {athlete.displayName}
            </Text>
            {athlete.alsoKnownAs !== '' && <Text tone="brand">{athlete.alsoKnownAs}</Text>}
            <Text variant="caption">{athlete.regionLabel}</Text>
            {!isPhone && <BeltWithName belt={athlete.belt} stripes={athlete.stripes} isLarge />}
          </Stack>
        </Row>
        {isPhone && <BeltWithName belt={athlete.belt} stripes={athlete.stripes} isLarge />}
        <BeltStatus athlete={athlete} />
        <ProfileAbout athlete={athlete} />
        <AthleteFacts athlete={athlete}>
          {athlete.isInstructor && <Badge tone="info" label={t('profile.instructor')} />}
        </AthleteFacts>
      </Stack>
      <Stack style={!isPhone && styles.actions}>{children}</Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  actions: { width: 240 },
});
