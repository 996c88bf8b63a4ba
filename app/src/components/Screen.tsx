import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';

import { colors, contentWidths, space } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { afterPaint } from '@/utils/timing';

import { ProblemScroller } from './ProblemScroller';

export interface HeaderProps {
  title: string;
  maxWidth: number;
}

/** The navigator provides what stands above every screen's content. */
export const HeaderContext = createContext<(props: HeaderProps) => ReactNode>(() => null);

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

/** Names the browser's tab. A navigator's own titles would render it again after each screen opens. */
function PageTitle({ title }: { title: string }) {
  const pageTitle = [title, useTranslation().t('app.name')].filter(Boolean).join(' · ');
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? afterPaint(() => (document.title = pageTitle)) : undefined), [isFocused, pageTitle]);
  return null;
}

export function Screen({ title, width = 'list', isFixed, isFlush, footer, children }: ScreenProps) {
  const renderHeader = useContext(HeaderContext);
  const isWide = !useBreakpoint().isPhone && contentWidths[width] > contentWidths.form;
  const column = [styles.column, { maxWidth: contentWidths[width] }];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {Platform.OS === 'web' && <PageTitle title={title} />}
      {renderHeader({ title, maxWidth: contentWidths[width] })}
      <View role="main" style={styles.screen}>
        {isFixed ? (
          <View style={[column, styles.fixed, isFlush && styles.flush]}>{children}</View>
        ) : (
          <ProblemScroller style={column}>{children}</ProblemScroller>
        )}
        {footer && (
          <View style={[column, styles.footer]}>
            <View style={[styles.actions, isWide && styles.actionsAtEnd]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center', gap: space.md, padding: space.md },
  fixed: { flex: 1, paddingBottom: 0 },
  flush: { padding: 0, gap: 0 },
  actions: { gap: space.xs },
  actionsAtEnd: { width: 360, alignSelf: 'flex-end' },
  footer: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
});
