import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space, type Tone } from '@/constants/theme';

import { Icon, IconTile, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands at the row's start in place of an icon: an avatar, or a time. */
  leading?: ReactNode;
  /** Stands at the row's end, as a part of it. Text is shown as the row's value. */
  aside?: ReactNode;
  /** Stands at the row's end, outside what `onPress` covers, so it may be a button. */
  trailing?: ReactNode;
  /** Lines under the detail. */
  children?: ReactNode;
  onPress?(): void;
  testID?: string;
}

/** A compact row of a list. One that opens something ends in a chevron, unless it has a button. */
export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  aside,
  trailing,
  children,
  onPress,
  testID,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Stack grows style={styles.words}>
        <Text variant="strong" numberOfLines={2} tone={tone === 'danger' ? tone : undefined}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {children}
      </Stack>
      {typeof aside === 'string' ? <Text variant="caption">{aside}</Text> : aside}
      {onPress && !trailing && <Icon name="chevron-right" size={18} color={colors.muted} />}
    </>
  );
  return (
    <Row gap="xs">
      {onPress ? (
        <Touchable onPress={() => onPress()} testID={testID} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View testID={testID} style={styles.row}>
          {content}
        </View>
      )}
      {trailing}
    </Row>
  );
}

export const Divider = () => <View style={styles.divider} />;

interface ListSectionProps {
  title?: string;
  /** Stands at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

/** Rows under a small title, with a line between each two, and no card around them. */
export function ListSection({ title, action, children }: ListSectionProps) {
  return (
    <View>
      {title !== undefined && (
        <Row style={styles.title}>
          <Text variant="label" role="heading" aria-level={2}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
  words: { gap: 0 },
  divider: { height: 1, backgroundColor: colors.line },
  title: { justifyContent: 'space-between', paddingVertical: space.xxs },
});
