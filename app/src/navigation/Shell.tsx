import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/components/Overlay';
import { colors, radii, space } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { BottomBar } from './BottomBar';
import { Menu } from './Menu';
import { isSection } from './sections';

const OpenDrawerContext = createContext(() => {});

export const useOpenDrawer = () => useContext(OpenDrawerContext);

/** The menu's screen that lies straight over the tabs, or else the open tab. */
function currentSection({ routes: [tabs, first] }: NavigationState): string {
  if (first && isSection(first.name)) return first.name;
  return (tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Map';
}

function Drawer({ current, onClose }: { current: string; onClose(): void }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={t('nav.menu')} onClose={onClose} style={styles.drawerSide}>
      <View style={[styles.drawer, { paddingTop: top, paddingBottom: bottom }]}>
        <Menu current={current} onClose={onClose} />
      </View>
    </Overlay>
  );
}

/** What stands around every screen: a sidebar on a desktop, and a bottom bar and a drawer elsewhere. */
export function Shell({ state, children }: { state: NavigationState; children: ReactNode }) {
  const { t } = useTranslation();
  const { isDesktop } = useBreakpoint();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const openDrawer = useCallback(() => setIsDrawerOpen(true), []);
  const current = currentSection(state);

  return (
    <SafeAreaView edges={['left', 'right']} style={[styles.fill, isDesktop && styles.sideBySide]}>
      {isDesktop && (
        <View role="navigation" aria-label={t('nav.main')} testID="main-navigation" style={styles.sidebar}>
          <Menu current={current} />
        </View>
      )}
      <View style={styles.fill}>
        <OpenDrawerContext value={openDrawer}>{children}</OpenDrawerContext>
      </View>
      {!isDesktop && <BottomBar current={current} />}
      {!isDesktop && isDrawerOpen && <Drawer current={current} onClose={() => setIsDrawerOpen(false)} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.page },
  sideBySide: { flexDirection: 'row' },
  sidebar: {
    width: 300,
    margin: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  drawerSide: { alignItems: 'flex-end' },
  drawer: { flex: 1, width: 320, maxWidth: '88%', backgroundColor: colors.page },
});
