import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

export function Figure({ label, value, tone = 'brand' }: { label: string; value: string; tone?: Tone }) {
  return (
    <Stack
      gap="xxs"
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor: tones[tone].tint }]}
    >
      <Text variant="heading" tone={tone} isCentered>
        {value}
      </Text>
      <Text variant="label" tone={tone} isCentered>
        {label}
      </Text>
    </Stack>
  );
}

interface TallyProps {
  caption: string;
  totals: { wins: number; losses: number; draws: number; ossCount?: number };
}

export function Tally({ caption, totals: { wins, losses, draws, ossCount } }: TallyProps) {
  const { t } = useTranslation();
  const { number } = useFormat();
  return (
    <Stack gap="xs">
      <Row style={styles.caption}>
        <Text variant="strong">{t('record.fights', { count: wins + losses + draws })}</Text>
        <Text variant="caption">{caption}</Text>
      </Row>
      <Row gap="xs" wraps>
        <Figure tone="success" label={t('ranking.wins')} value={number(wins)} />
        <Figure tone="danger" label={t('record.losses')} value={number(losses)} />
        <Figure tone="warning" label={t('record.draws')} value={number(draws)} />
        {ossCount !== undefined && <Figure tone="info" label={t('ranking.oss')} value={number(ossCount)} />}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 64, padding: space.xs, borderRadius: radii.md },
  caption: { justifyContent: 'space-between' },
});
