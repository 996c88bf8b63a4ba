import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function NotificationsScreen() {
  return <Screen title={useTranslation().t('app.name')}>{null}</Screen>;
}
