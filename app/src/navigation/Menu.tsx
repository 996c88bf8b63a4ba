import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { AthleteRow } from '@/components/AthleteRow';
import { IconButton } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { colors, radii, space, tones } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';

import { openSection } from './navigationRef';
import { SectionCount, useSectionWords } from './SectionCount';
import { MENU_SECTIONS } from './sections';

interface MenuProps {
  current: string | undefined;
  /** Given in the drawer, which closes on any choice. */
  onClose?(): void;
}

/** What the phone's drawer and the desktop's sidebar both hold. */
export function Menu({ current, onClose }: MenuProps) {
  const { t } = useTranslation();
  const me = useMe();
  const wordsOf = useSectionWords();
  const signOut = useSignOut();
  const closing = (action: () => unknown) => () => {
    onClose?.();
    action();
  };

  return (
    <ScrollView contentContainerStyle={styles.menu}>
      <Row>
        <Logo size={44} />
        <Text variant="heading" style={styles.brand}>
          {t('app.name')}
        </Text>
        {onClose && <IconButton icon="x" label={t('common.close')} onPress={onClose} />}
      </Row>
      <Stack gap="xxs" style={styles.sections}>
        {MENU_SECTIONS.map((section) => {
          const { name, count, spoken } = wordsOf(section);
          const isCurrent = section.screen === current;
          return (
            <ActionRow
              key={section.screen}
              icon={section.icon}
              label={name}
              aria-label={spoken}
              isCurrent={isCurrent}
              trailing={<SectionCount count={count} />}
              onPress={closing(() => openSection(section.screen))}
              style={[styles.row, isCurrent && styles.current]}
            />
          );
        })}
      </Stack>
      <View style={styles.foot}>
        <View style={[styles.row, styles.profile, current === 'Me' && styles.current]}>
          <AthleteRow athlete={me} testID="menu-profile" onPress={closing(() => openSection('Me'))} />
        </View>
        <ActionRow
          icon="log-out"
          tone="danger"
          label={t('nav.signOut')}
          onPress={closing(signOut)}
          style={styles.row}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 1, gap: space.md, padding: space.md },
  brand: { flex: 1 },
  sections: { flexGrow: 1 },
  row: { minHeight: 46, borderStartWidth: 3, borderStartColor: 'transparent' },
  current: { backgroundColor: tones.brand.tint, borderStartColor: colors.brand },
  profile: { paddingHorizontal: 2, borderRadius: radii.md },
  foot: { gap: space.xxs, paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.line },
});
