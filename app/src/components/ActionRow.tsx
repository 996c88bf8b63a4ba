import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, space, type Tone } from '@/constants/theme';

import { IconTile, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionRowProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
  trailing?: ReactNode;
}

/** A row of a menu, a sheet or a list of suggestions. */
export function ActionRow({ icon, label, detail, tone, trailing, style, ...props }: ActionRowProps) {
  return (
    <Touchable {...props} style={[styles.row, style]}>
      <IconTile name={icon} tone={tone} />
      <Stack grows style={styles.words}>
        <Text variant="action" tone={tone}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone="brand">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radii.md,
  },
  words: { gap: 0 },
});
