import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { BeltWithName } from '@/components/Belt';
import { Card, Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/i18n/format';

interface ProfileCardProps {
  athlete: PublicProfile;
  /** The actions on this athlete. */
  children: ReactNode;
}

export function ProfileCard({ athlete, children }: ProfileCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={athlete.displayName} photoUrl={athlete.photoUrl} size={isPhone ? 80 : 112} />
        <Stack gap="xxs" grows>
          <Text variant="title" role="heading" aria-level={2}>
            {athlete.displayName}
          </Text>
          <Text variant="caption">{athlete.regionLabel}</Text>
        </Stack>
      </Row>
      <BeltWithName belt={athlete.belt} stripes={athlete.stripes} isLarge />
      <Row gap="xs" wraps>
        <Badge label={t('common.kilograms', { value: format.number(athlete.weightKg) })} />
        <Badge label={athlete.age === null ? t('profile.under18') : t('profile.age', { count: athlete.age })} />
        <Badge label={t(`styles.${athlete.style}`)} />
        {athlete.isInstructor && <Badge tone="info" label={t('profile.instructor')} />}
      </Row>
      {children}
    </Card>
  );
}
