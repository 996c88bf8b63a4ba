import { eligibility, type Ranked } from '@jiu-jitsu/domain/challengeRule';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/hooks/useMe';

import { Badge } from './Badge';

/** Whether the reader may challenge `opponent`. It is worked out on the device, so it is right offline too. */
export function EligibilityBadge({ opponent }: { opponent: Ranked }) {
  const { t } = useTranslation();
  const [reason] = eligibility(useMe(), opponent, new Date()).reasons;
  if (!reason) return <Badge tone="success" icon="zap" label={t('eligibility.open')} />;
  return reason.code === 'self' ? null : <Badge icon="lock" label={t(`eligibility.${reason.code}`)} />;
}
