import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, space } from '@/constants/theme';

import { Avatar } from './Avatar';
import { BeltWithName } from './Belt';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AthleteRowProps {
  athlete: AthleteSummary;
  onPress?(): void;
  /** Replaces the plain name, to mark a part of it. */
  name?: ReactNode;
  /** Lines under the name. */
  children?: ReactNode;
  /** Stands at the row's end, as a part of it. */
  aside?: ReactNode;
  /** Stands at the row's end, outside what `onPress` covers, so it may be a button. */
  trailing?: ReactNode;
  testID?: string;
}

export function AthleteRow({ athlete, onPress, name, children, aside, trailing, testID }: AthleteRowProps) {
  const content = (
    <>
      <Avatar name={athlete.displayName} photoUrl={athlete.photoUrl} />
      <Stack gap="xxs" grows>
        <Text variant="strong" numberOfLines={2}>
          {name ?? athlete.displayName}
        </Text>
        <BeltWithName belt={athlete.belt} stripes={athlete.stripes} />
        {children}
      </Stack>
      {aside}
    </>
  );
  return (
    <Row gap="xs">
      {onPress ? (
        <Touchable onPress={onPress} testID={testID} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <Row testID={testID} style={styles.row}>
          {content}
        </Row>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.md,
  },
});
