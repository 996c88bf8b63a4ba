import type { Language } from '@jiu-jitsu/domain/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeProfile } from '@/api/athletes';
import { LanguageChoice } from '@/components/LanguageChoice';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { useWrite } from '@/hooks/useWrite';
import { useLanguage } from '@/i18n';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';

export function LanguageRow() {
  const { t } = useTranslation();
  const { run } = useWrite(changeProfile);
  const [isOpen, setIsOpen] = useState(false);

  function save(language: Language): void {
    setIsOpen(false);
    void run({ changes: { language } });
  }

  return (
    <>
      <ListRow
        icon="globe"
        title={t('welcome.language')}
        aside={LANGUAGE_NAMES[useLanguage()]}
        onPress={() => setIsOpen(true)}
        testID="settings-language"
      />
      {isOpen && (
        <Sheet title={t('welcome.language')} onClose={() => setIsOpen(false)}>
          <LanguageChoice wraps testIDPrefix="settings-language" onChosen={save} />
          <Text variant="caption">{t('settings.translationsNote')}</Text>
        </Sheet>
      )}
    </>
  );
}
