import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { colors, contentWidths, space } from '@/constants/theme';
import { Header } from '@/navigation/Header';
import { SyncBanner } from '@/navigation/SyncBanner';

interface ScreenProps {
  title: string;
  width?: keyof typeof contentWidths;
  /** The content fills the screen and scrolls by itself, as a list or a map does. */
  isFixed?: boolean;
  /** No margin around the content. */
  isFlush?: boolean;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, width = 'list', isFixed, isFlush, footer, children }: ScreenProps) {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const column = [styles.column, { maxWidth: contentWidths[width] }];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header title={title} maxWidth={contentWidths[width]} />
      <SyncBanner />
      <View role="main" style={styles.screen}>
        {isFixed ? (
          <View style={[column, styles.fixed, isFlush && styles.flush]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={column}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={[column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center', gap: space.md, padding: space.md },
  fixed: { flex: 1, paddingBottom: 0 },
  flush: { padding: 0, gap: 0 },
  footer: { gap: space.xs, paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
});
