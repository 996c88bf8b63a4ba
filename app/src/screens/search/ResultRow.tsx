import { nameMarks } from '@jiu-jitsu/domain/nameMarks';
import type { SearchResult } from '@jiu-jitsu/domain/schemas/search';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText } from 'react-native';

import { AthleteRow } from '@/components/AthleteRow';
import { Badge } from '@/components/Badge';
import { EligibilityBadge } from '@/components/EligibilityBadge';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { tones } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';

interface ResultRowProps {
  athlete: SearchResult;
  q: string;
  onOpen(athlete: SearchResult): void;
}

function MarkedName({ name, q }: { name: string; q: string }) {
  return nameMarks(name, q).map(({ text, marked }, index) =>
    marked ? (
      <NativeText key={index} testID="name-mark" style={styles.mark}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

export const ResultRow = memo(function ResultRow({ athlete, q, onOpen }: ResultRowProps) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const badges = (
    <Row gap="xs" wraps>
      <EligibilityBadge opponent={athlete} />
      {athlete.nearMatch && <Badge tone="warning" label={t('search.nearMatch')} />}
    </Row>
  );
  return (
    <AthleteRow
      athlete={athlete}
      name={<MarkedName name={athlete.displayName} q={q} />}
      onPress={() => onOpen(athlete)}
      aside={!isPhone && badges}
      testID="search-result"
    >
      <Text variant="caption" tone="brand" numberOfLines={1}>
        {athlete.regionLabel}
      </Text>
      {isPhone && badges}
    </AthleteRow>
  );
});

const styles = StyleSheet.create({
  mark: { backgroundColor: tones.warning.tint, color: tones.info.ink, textDecorationLine: 'underline' },
});
