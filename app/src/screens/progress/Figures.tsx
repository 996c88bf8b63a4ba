import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

/** One number over its name. Put several in a row. */
export function Figure({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="heading" tone={tone} style={styles.value}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

interface TallyProps {
  caption: string;
  totals: { wins: number; losses: number; draws: number; ossCount?: number };
}

export function Tally({ caption, totals: { wins, losses, draws, ossCount } }: TallyProps) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const figures: { label: string; value: number; tone?: Tone }[] = [
    { label: t('ranking.wins'), value: wins, tone: 'success' },
    { label: t('record.losses'), value: losses, tone: 'danger' },
    { label: t('record.draws'), value: draws },
  ];
  if (ossCount !== undefined) figures.push({ label: t('ranking.oss'), value: ossCount, tone: 'info' });
  return (
    <Stack gap="xs">
      <Row style={styles.caption}>
        <Text variant="strong">{t('record.fights', { count: wins + losses + draws })}</Text>
        <Text variant="caption">{caption}</Text>
      </Row>
      {figures.some(({ value }) => value > 0) && (
        <Row gap="xs" wraps>
          {figures.map(({ label, value, tone }) => (
            <Figure key={label} label={label} value={number(value)} tone={value > 0 ? tone : undefined} />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: 64, alignSelf: 'flex-start' },
  value: { fontSize: 22, lineHeight: 28 },
  caption: { justifyContent: 'space-between' },
});
