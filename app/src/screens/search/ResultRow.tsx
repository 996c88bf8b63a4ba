import type { SearchResult } from '@jiu-jitsu/domain/schemas/search';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { BeltWithName } from '@/components/Belt';
import { EligibilityBadge } from '@/components/EligibilityBadge';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useWeight } from '@/hooks/useWeight';

import { MarkedName } from './MarkedName';
import { PICTURE_SIZE, RowLayout } from './RowLayout';

interface ResultRowProps {
  athlete: SearchResult;
  q: string;
  onOpen(athlete: SearchResult): void;
}

export const ResultRow = memo(function ResultRow({ athlete, q, onOpen }: ResultRowProps) {
  const weight = useWeight();
  const { displayName, alsoKnownAs, photoUrl, belt, stripes, weightKg, regionLabel, nearMatch } = athlete;
  const name = (
    <>
      <MarkedName name={displayName} q={q} />
      {alsoKnownAs ? (
        <Text variant="caption" tone="brand">
          {'  '}
          <MarkedName name={alsoKnownAs} q={q} />
        </Text>
      ) : null}
    </>
  );
  return (
    <RowLayout
      picture={<Avatar name={displayName} photoUrl={photoUrl} size={PICTURE_SIZE} />}
      name={name}
      nearMatch={nearMatch}
      onPress={() => onOpen(athlete)}
      testID="search-result"
    >
      <Row wraps style={styles.line}>
        <BeltWithName belt={belt} stripes={stripes} />
        <Text variant="caption" tone="brand">
          {weight.format(weightKg)}
        </Text>
      </Row>
      <Row style={styles.line}>
        <Text variant="caption" tone="brand" numberOfLines={1} style={styles.region}>
          {regionLabel}
        </Text>
        <EligibilityBadge opponent={athlete} isPlain />
      </Row>
    </RowLayout>
  );
});

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between', rowGap: 0 },
  region: { flex: 1, minWidth: 60 },
});
