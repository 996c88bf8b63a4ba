import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, fonts, radii, space, type Tone } from '@/constants/theme';

export const ROW_PICTURE_SIZE = 44;

interface InboxRowProps {
  picture: ReactNode;
  title: string;
  status?: { label: string; tone: Tone };
  when: string;
  onPress(): void;
  /** A button at the row's end. */
  trailing: ReactNode;
  /** Lines under the time. */
  children: ReactNode;
  /** Stands under the lines, outside what `onPress` covers. */
  buttons?: ReactNode;
}

/** The layout that meetups and classes share in the inbox. */
export function InboxRow({ picture, title, status, when, onPress, trailing, children, buttons }: InboxRowProps) {
  return (
    <View style={styles.row}>
      <Row gap="xxs" style={styles.top}>
        <Touchable onPress={onPress} testID="inbox-item" style={styles.summary}>
          {picture}
          <Stack grows style={styles.words}>
            <Row gap="xs" wraps style={styles.title}>
              <Text variant="strong" numberOfLines={2}>
                {title}
              </Text>
              {status && (
                <Text variant="label" tone={status.tone}>
                  {status.label}
                </Text>
              )}
            </Row>
            <Text variant="caption" style={styles.when}>
              {when}
            </Text>
            {children}
          </Stack>
        </Touchable>
        {trailing}
      </Row>
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderBottomColor: colors.line },
  top: { alignItems: 'flex-start' },
  summary: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    borderRadius: radii.sm,
  },
  words: { gap: 0 },
  title: { rowGap: 0, alignItems: 'baseline' },
  when: { fontFamily: fonts.strong, color: colors.text },
  buttons: { maxWidth: 460, paddingStart: ROW_PICTURE_SIZE + space.sm },
});
