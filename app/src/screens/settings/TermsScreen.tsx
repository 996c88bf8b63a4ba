import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

import { Terms } from './Terms';

export function TermsScreen() {
  return (
    <Screen title={useTranslation().t('terms.title')} width="form">
      <Terms />
    </Screen>
  );
}
