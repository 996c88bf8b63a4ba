import type { AcademySummary } from '@jiu-jitsu/domain/schemas/academies';
import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '@/components/ActionRow';
import { WaitingBadge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import type { Shown } from '@/store/outbox/overlays';

export function AcademyRow({ academy }: { academy: Shown<AcademySummary> }) {
  const navigation = useNavigation();
  return (
    <Stack gap="xxs">
      <ActionRow
        icon="home"
        label={academy.name}
        detail={academy.regionLabel}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Academy', { id: academy.id })}
      />
      {academy.isWaiting && <WaitingBadge />}
    </Stack>
  );
}
