import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, space } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { Brand } from './Brand';
import { Stack } from './Layout';

/** A screen outside the navigation shell: one narrow column, which scrolls and clears the keyboard. On a desktop the brand stands beside it. */
export function BarePage({ children }: { children: ReactNode }) {
  const { isDesktop } = useBreakpoint();
  return (
    <SafeAreaView style={[styles.page, isDesktop && styles.sideBySide]}>
      {isDesktop && (
        <View role="banner" style={styles.panel}>
          <Brand isLarge />
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scroller, isDesktop && styles.lowered]}
        >
          <Stack gap="lg" role="main" style={styles.column}>
            {children}
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  scroller: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.md, paddingVertical: space.md },
  sideBySide: { flexDirection: 'row' },
  panel: {
    flex: 1,
    margin: space.md,
  },
  lowered: { justifyContent: 'center' },
  column: { width: '100%', maxWidth: 480 },
});
