import { eligibility, type Ranked } from '@jiu-jitsu/domain/challengeRule';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { tones } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';

import { Badge } from './Badge';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface EligibilityBadgeProps {
  opponent: Ranked;
  /** An icon and words with no pill, for a dense list. */
  isPlain?: boolean;
}

/** Whether the reader may challenge `opponent`. It is worked out on the device, so it is right offline too. */
export function EligibilityBadge({ opponent, isPlain }: EligibilityBadgeProps) {
  const { t } = useTranslation();
  const [reason] = eligibility(useMe(), opponent, new Date()).reasons;
  if (reason?.code === 'self') return null;
  const isOwnLowering = reason?.code === 'belt_recently_lowered' && reason.loweredParty === 'challenger';
  const label = t(isOwnLowering ? 'eligibility.ownBeltLowered' : `eligibility.${reason?.code ?? 'open'}`);
  const [tone, icon] = reason ? (['brand', 'lock'] as const) : (['success', 'zap'] as const);
  if (!isPlain) return <Badge tone={tone} icon={icon} label={label} />;
  return (
    <Row gap="xxs" style={styles.plain}>
      <Icon name={icon} size={12} color={tones[tone].ink} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ plain: { flexShrink: 1 } });
