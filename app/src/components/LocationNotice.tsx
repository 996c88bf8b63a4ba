import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import type { LocationProblem } from '@/utils/devicePosition';

import { Button } from './Button';
import { Notice } from './Notice';

interface LocationNoticeProps {
  problem: LocationProblem | undefined;
  /** What the person can do without a position. */
  advice?: string;
}

/** Says why there is no position. Where a permission is the cause, phones offer the system's settings. */
export function LocationNotice({ problem, advice }: LocationNoticeProps) {
  const { t } = useTranslation();
  if (!problem) return null;
  const isPermission = problem === 'denied' || problem === 'approximate';
  return (
    <Notice
      tone="warning"
      icon="map-pin"
      text={[t(`position.${problem}`), advice].join(' ').trim()}
      testID="location-problem"
    >
      {isPermission && Platform.OS !== 'web' && (
        <Button kind="outline" label={t('position.openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </Notice>
  );
}
