import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { WaitingBadge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Card, Row, Stack } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { radii, space, type Tone } from '@/constants/theme';

interface EntryCardProps {
  edge?: Tone;
  isWaiting?: boolean;
  /** Without it the entry is read-only. */
  onEdit?(): void;
  testID: string;
  children: ReactNode;
}

export function EntryCard({ edge, isWaiting, onEdit, testID, children }: EntryCardProps) {
  const card = (
    <Card edge={edge} testID={testID} style={styles.card}>
      <Row>
        <Stack gap="xxs" grows>
          {children}
          {isWaiting && <WaitingBadge />}
        </Stack>
        {onEdit && <Icon name="edit-2" size={16} />}
      </Row>
    </Card>
  );
  return onEdit ? (
    <Touchable onPress={onEdit} style={styles.touchable}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, backgroundColor: 'transparent' },
  touchable: { borderRadius: radii.lg },
});
