import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, space } from '@/constants/theme';

export const PICTURE_SIZE = 44;

interface RowLayoutProps {
  picture: ReactNode;
  name: ReactNode;
  nearMatch: boolean;
  /** Lines under the name. */
  children: ReactNode;
  onPress(): void;
  testID: string;
}

/** A result, whether an athlete or an academy. */
export function RowLayout({ picture, name, nearMatch, children, onPress, testID }: RowLayoutProps) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} testID={testID} style={styles.row}>
      {picture}
      <View style={styles.lines}>
        <Row gap="xs">
          <Text variant="strong" numberOfLines={2} style={styles.lines}>
            {name}
          </Text>
          {nearMatch && (
            <Text variant="caption" tone="warning">
              {t('search.nearMatch')}
            </Text>
          )}
        </Row>
        {children}
      </View>
    </Touchable>
  );
}

export const Rule = () => <View style={styles.rule} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 6, borderRadius: radii.sm },
  lines: { flex: 1, minWidth: 0 },
  rule: { height: 1, marginStart: PICTURE_SIZE + space.sm, backgroundColor: colors.line },
});
