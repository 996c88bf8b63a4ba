import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, space, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'brand', icon }: BadgeProps) {
  const { solid, tint, ink } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint, borderColor: solid }]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

/** Marks what has not reached the server yet. */
export function WaitingBadge() {
  return <Badge label={useTranslation().t('outbox.waiting')} tone="warning" icon="clock" />;
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
