import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { BeltWithName } from '@/components/Belt';
import { IconLine } from '@/components/IconLine';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radii, space } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useWeight } from '@/hooks/useWeight';

import { FollowedAcademies } from '../academies/FollowedAcademies';
import { BeltStatus } from '../belts/BeltStatus';
import { ProfileAbout } from './ProfileFacts';

interface ProfileCardProps {
  athlete: PublicProfile;
  /** The actions on this athlete. */
  children: ReactNode;
}

/** The head of a profile: who the athlete is, their belt and academy, and what they say of themselves. */
export function ProfileCard({ athlete, children }: ProfileCardProps) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const weight = useWeight();
  const facts = [
    athlete.isInstructor && t('profile.instructor'),
    weight.format(athlete.weightKg),
    athlete.age === null ? t('profile.under18') : t('profile.age', { count: athlete.age }),
    t(`styles.${athlete.style}`),
  ];
  return (
    <Stack gap={isPhone ? 'sm' : 'xl'} style={[styles.head, !isPhone && styles.sideBySide]}>
      <Stack gap="xs" grows={!isPhone}>
        <Row gap="md">
          <View style={styles.portrait}>
            <Avatar name={athlete.displayName} photoUrl={athlete.photoUrl} size={isPhone ? 72 : 104} />
          </View>
          <Stack gap="xxs" grows>
            <Text variant={isPhone ? 'heading' : 'title'} role="heading" aria-level={2}>
              {athlete.displayName}
            </Text>
            {athlete.alsoKnownAs !== '' && <Text tone="brand">{athlete.alsoKnownAs}</Text>}
            <BeltWithName belt={athlete.belt} stripes={athlete.stripes} />
            <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
          </Stack>
        </Row>
        <Stack gap="xxs">
          <IconLine icon="map-pin" text={athlete.regionLabel} />
          <BeltStatus athlete={athlete} />
        </Stack>
        <FollowedAcademies athlete={athlete} />
        <ProfileAbout athlete={athlete} />
      </Stack>
      <Stack gap="xs" style={!isPhone && styles.actions}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { padding: space.md, borderRadius: radii.lg, backgroundColor: colors.wash },
  portrait: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.page },
  sideBySide: { flexDirection: 'row', alignItems: 'center', padding: space.xl },
  actions: { width: 260 },
});
