import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useIsRightToLeft } from '@/components/Direction';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { colors, radii, space } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { ScreenKeyContext } from '@/hooks/useFormActivity';
import { LiveUpdates } from '@/screens/messaging/LiveUpdates';
import { KeepTrainingCached } from '@/screens/progress/training/KeepTrainingCached';
import { useForgetBlocked } from '@/screens/safety/useForgetBlocked';

import { BottomBar } from './BottomBar';
import { Menu } from './Menu';
import { navigationRef } from './navigationRef';
import { SCREENS } from './screens';
import type { ScreenList, ScreenName } from './types';

const Stack = createNativeStackNavigator<ScreenList>();
const screens = Object.entries(SCREENS) as [ScreenName, { path: string; getComponent(): ComponentType }][];
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const linking: LinkingOptions<ScreenList> = {
  prefixes: ['jiujitsusocial://'],
  config: { screens: Object.fromEntries(screens.map(([name, { path }]) => [name, path])) },
};

export function MainNavigator() {
  const { t } = useTranslation();
  const { isDesktop } = useBreakpoint();
  const [section, setSection] = useState<string>();
  const noteSection = () => setSection(navigationRef.getRootState()?.routes[0]?.name);
  useForgetBlocked();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      direction={useIsRightToLeft() ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: (options) => [options?.title, t('app.name')].filter(Boolean).join(' · ') }}
      onReady={noteSection}
      onStateChange={noteSection}
    >
      <SafeAreaView edges={['left', 'right']} style={[styles.fill, isDesktop && styles.sideBySide]}>
        {isDesktop && (
          <View role="navigation" aria-label={t('nav.main')} testID="main-navigation" style={styles.sidebar}>
            <Menu current={section} />
          </View>
        )}
        <View style={styles.fill}>
          <Stack.Navigator
            initialRouteName="Map"
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) => (
              <ScreenKeyContext value={route.key}>
                <ErrorBoundary>{children}</ErrorBoundary>
              </ScreenKeyContext>
            )}
          >
            {screens.map(([name, { getComponent }]) => (
              <Stack.Screen key={name} name={name} getComponent={getComponent} />
            ))}
          </Stack.Navigator>
        </View>
        {!isDesktop && <BottomBar current={section} />}
      </SafeAreaView>
      <LiveUpdates />
      <KeepTrainingCached />
    </NavigationContainer>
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
});
