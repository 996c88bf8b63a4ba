import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function ChallengeEditorScreen() {
  return <Screen title={useTranslation().t('app.name')}>{null}</Screen>;
}
