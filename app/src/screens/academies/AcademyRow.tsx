import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge, WaitingBadge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';

import type { ListedAcademy } from './useAcademies';

function TieBadge({
  academy: { isWaiting, role, membership, teaching, isOfferedOwnership },
}: {
  academy: ListedAcademy;
}) {
  const { t } = useTranslation();
  if (isWaiting) return <WaitingBadge />;
  if (membership === 'offered' || teaching === 'asked' || isOfferedOwnership) {
    return <Badge tone="warning" label={t('academy.ties.toAnswer')} />;
  }
  if (membership === 'requested') return <Badge label={t('academy.ties.requested')} />;
  return role && role !== 'visitor' ? <Badge tone="info" label={t(`members.roles.${role}`)} /> : null;
}

export function AcademyRow({ academy }: { academy: ListedAcademy }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={academy.name} photoUrl={academy.photoUrl} size={44} />}
      title={academy.name}
      detail={academy.regionLabel}
      aside={
        <View style={{ maxWidth: '40%' }}>
          <TieBadge academy={academy} />
        </View>
      }
      onPress={() => navigation.navigate('Academy', { id: academy.id })}
    />
  );
}
