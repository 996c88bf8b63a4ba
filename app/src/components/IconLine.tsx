import { StyleSheet, View } from 'react-native';

import { colors, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface IconLineProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  testID?: string;
}

/** A small fact after its icon. */
export function IconLine({ icon, text, tone, testID }: IconLineProps) {
  return (
    <Row gap="xs" testID={testID} style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color={tone ? tones[tone].ink : colors.muted} />
      </View>
      <Text variant="caption" tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, icon: { paddingTop: 2 } });
