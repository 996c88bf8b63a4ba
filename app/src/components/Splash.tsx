import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';

import { Stack } from './Layout';
import { Logo } from './Logo';

/** Shows while the app starts. It has no words, because the language may still be downloading. */
export function Splash() {
  return (
    <Stack grows gap="lg" aria-hidden testID="splash" style={styles.splash}>
      <Logo size={72} />
      <ActivityIndicator color={colors.brand} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  splash: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
});
