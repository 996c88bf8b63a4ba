import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, space } from '@/constants/theme';

import { Stack } from './Layout';

/** A screen outside the navigation shell: one narrow column, which scrolls and clears the keyboard. */
export function BarePage({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroller}>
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
  scroller: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.md, paddingVertical: space.xxl },
  column: { width: '100%', maxWidth: 480 },
});
