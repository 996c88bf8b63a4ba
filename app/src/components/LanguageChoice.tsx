import { LANGUAGES, type Language } from '@jiu-jitsu/domain/languages';
import { useTranslation } from 'react-i18next';

import { chooseLanguage, useLanguage } from '@/i18n';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';

import { ChoiceField } from './form/ChoiceField';
import { showFailure } from './Toasts';

interface LanguageChoiceProps {
  testIDPrefix: string;
  onChosen?(language: Language): void;
}

export function LanguageChoice({ testIDPrefix, onChosen }: LanguageChoiceProps) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t('welcome.language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value], testID: `${testIDPrefix}-${value}` }))}
      value={useLanguage()}
      onChange={(language) =>
        chooseLanguage(language).then(
          () => onChosen?.(language),
          () => showFailure({ status: 0, code: 'needs_connection' }),
        )
      }
    />
  );
}
