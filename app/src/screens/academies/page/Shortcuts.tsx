import { hasRole } from '@jiu-jitsu/domain/members';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, space, tones } from '@/constants/theme';

/** The academy's other screens that are open to the reader, in one line. */
export function Shortcuts({ academy: { id, role, hasFees } }: { academy: Academy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortcuts = [
    { screen: 'Schedule', icon: 'calendar', label: t('classes.schedule'), isShown: true },
    { screen: 'Roster', icon: 'users', label: t('members.title'), isShown: hasRole(role, 'coach') },
    { screen: 'Fees', icon: 'credit-card', label: t('fees.title'), isShown: role === 'owner' },
    { screen: 'OwnFees', icon: 'file-text', label: t('fees.own'), isShown: hasFees },
    { screen: 'EditAcademy', icon: 'edit-2', label: t('common.edit'), isShown: role === 'owner' },
  ] as const;
  const shown = shortcuts.filter(({ isShown }) => isShown);
  return (
    <Row gap="xs" wraps style={styles.row}>
      {shown.map(({ screen, icon, label }) => (
        <Touchable
          key={screen}
          activeColor={colors.line}
          onPress={() => navigation.navigate(screen, { id })}
          style={[styles.shortcut, shown.length < 3 && styles.flat]}
        >
          <Icon name={icon} />
          <Text variant="action" tone="brand" isCentered style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  shortcut: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radii.md,
    backgroundColor: tones.brand.tint,
  },
  flat: { flexDirection: 'row', justifyContent: 'center', gap: space.xs },
  label: { fontSize: 12, maxWidth: 120 },
});
