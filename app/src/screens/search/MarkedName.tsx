import { nameMarks } from '@jiu-jitsu/domain/nameMarks';
import { StyleSheet, Text as NativeText } from 'react-native';

import { tones } from '@/constants/theme';

/** A name, with the parts that match `q` marked. It goes inside a `Text`. */
export function MarkedName({ name, q }: { name: string; q: string }) {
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

const styles = StyleSheet.create({
  mark: { backgroundColor: tones.warning.tint, color: tones.info.ink, textDecorationLine: 'underline' },
});
