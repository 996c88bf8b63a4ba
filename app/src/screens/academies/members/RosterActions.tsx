import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { route } from '@/api/route';
import { IconButton } from '@/components/Button';
import { ListRow, ListSection } from '@/components/ListRow';
import { Sheet } from '@/components/Overlay';
import { useSaveFile } from '@/hooks/useSharing';

/** What staff do with the roster as a whole, behind one button. */
export function RosterActions({ academy: { id, role } }: { academy: Academy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { saveFile } = useSaveFile();

  const open = (screen: 'ImportRoster' | 'JoinSheet' | 'Followers' | 'Promote') => () => {
    setIsOpen(false);
    navigation.navigate(screen, { id });
  };
  async function download(): Promise<void> {
    const request = route('GET /academies/:id/members.csv', { params: { id } });
    await saveFile({ request, name: 'members.csv', type: 'text/csv', webPath: `/academies/${id}/members` });
    setIsOpen(false);
  }

  return (
    <>
      <IconButton icon="more-vertical" label={t('members.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('members.title')} onClose={() => setIsOpen(false)}>
          <ListSection>
            <ListRow icon="award" title={t('promote.title')} onPress={open('Promote')} />
            <ListRow icon="printer" title={t('members.sheet.title')} onPress={open('JoinSheet')} />
            <ListRow icon="user-plus" title={t('members.inviteFollower')} onPress={open('Followers')} />
            {role === 'owner' && (
              <ListRow icon="upload" title={t('members.import.title')} onPress={open('ImportRoster')} />
            )}
            <ListRow icon="download" title={t('members.export')} onPress={download} />
          </ListSection>
        </Sheet>
      )}
    </>
  );
}
