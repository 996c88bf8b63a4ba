import type { AcademySummary } from '@jiu-jitsu/domain/schemas/academies';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListRow, ListSection } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Overlay';
import { Text } from '@/components/Text';

interface OwnedAcademiesSheetProps {
  academies: AcademySummary[];
  onDelete(): void;
  onClose(): void;
}

/** The question before an owner's account is deleted. It offers to hand each academy over first. */
export function OwnedAcademiesSheet({ academies, onDelete, onClose }: OwnedAcademiesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  function handOver(id: string): void {
    onClose();
    navigation.navigate('Handover', { id });
  }
  return (
    <Sheet title={t('settings.deleteTitle')} onClose={onClose}>
      <Text>{t('settings.deleteBody')}</Text>
      <Notice tone="warning" text={t('academy.handover.beforeDeleting')} />
      <ListSection>
        {academies.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="home"
            title={name}
            detail={t('academy.handover.title')}
            onPress={() => handOver(id)}
          />
        ))}
      </ListSection>
      <Button kind="danger" label={t('settings.deleteAccount')} onPress={onDelete} testID="confirm" />
      <Button kind="text" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
