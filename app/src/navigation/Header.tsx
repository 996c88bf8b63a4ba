import { useNavigationState, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Overlay } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { colors, space, TOUCH_SIZE } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { Menu } from './Menu';
import { goBack } from './navigationRef';
import { isSection } from './sections';

interface HeaderProps {
  title: string;
  maxWidth: number;
}

export function Header({ title, maxWidth }: HeaderProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { isDesktop } = useBreakpoint();
  const route = useRoute();
  const first = useNavigationState((state) => state.routes[0]);
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const closeDrawer = () => setIsDrawerOpen(false);
  const isRoot = first?.key === route.key && isSection(route.name);
  const back = isRoot ? null : <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />;

  if (isDesktop) {
    return (
      <Row role="banner" style={[styles.desktop, { maxWidth, marginTop: top }]}>
        {back}
        <Text variant="display" role="heading" numberOfLines={2}>
          {title}
        </Text>
      </Row>
    );
  }
  return (
    <Row role="banner" gap="xs" style={[styles.phone, { paddingTop: top + space.xs }]}>
      <View style={styles.side}>{back ?? <Logo />}</View>
      <Text variant="heading" role="heading" isCentered numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="menu" label={t('nav.menu')} onPress={() => setIsDrawerOpen(true)} />
      {isDrawerOpen && (
        <Overlay title={t('nav.menu')} onClose={closeDrawer} style={styles.drawerSide}>
          <View style={[styles.drawer, { paddingTop: top, paddingBottom: bottom }]}>
            <Menu current={first?.name} onClose={closeDrawer} />
          </View>
        </Overlay>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  desktop: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingTop: space.xl,
    paddingBottom: space.xs,
  },
  phone: { paddingHorizontal: space.sm, paddingBottom: space.xs, borderBottomWidth: 1, borderBottomColor: colors.line },
  side: { width: TOUCH_SIZE, alignItems: 'center' },
  title: { flex: 1 },
  drawerSide: { alignItems: 'flex-end' },
  drawer: { flex: 1, width: 320, maxWidth: '88%', backgroundColor: colors.page },
});
