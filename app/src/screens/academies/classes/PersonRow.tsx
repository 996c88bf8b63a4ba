import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, space, tones } from '@/constants/theme';

import { MemberBelt, useMemberName } from '../members/MemberRow';
import type { Person } from './usePeople';

interface PersonRowProps {
  person: Person;
  detail: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  disabled?: boolean;
  isWaiting?: boolean;
}

/** A person with a check box. The whole row ticks it, and keeps its height, so the rows below stay under the finger. */
export function PersonRow({ person, detail, isChecked, onChange, disabled, isWaiting }: PersonRowProps) {
  const { t } = useTranslation();
  const name = useMemberName()(person);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Avatar name={name} photoUrl={null} size={36} />
      <Stack grows style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Row gap="xs" style={styles.facts}>
          <MemberBelt belt={person.belt} stripes={person.stripes} />
          {detail ? (
            <Text variant="caption" numberOfLines={1} style={styles.detail}>
              {detail}
            </Text>
          ) : null}
        </Row>
      </Stack>
      {isWaiting && (
        <View role="img" aria-label={t('outbox.waiting')}>
          <Icon name="clock" size={16} color={tones.warning.ink} />
        </View>
      )}
      <View style={[styles.box, isChecked && styles.checked, disabled && styles.disabled]}>
        {isChecked && <Icon name="check" size={18} color={colors.onFill} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 6,
    borderRadius: radii.sm,
  },
  words: { gap: 0 },
  facts: { minHeight: 18 },
  detail: { flex: 1 },
  box: {
    width: 28,
    height: 28,
    marginEnd: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.fieldLine,
  },
  checked: { backgroundColor: tones.success.solid, borderColor: tones.success.solid },
  disabled: { opacity: 0.5 },
});
