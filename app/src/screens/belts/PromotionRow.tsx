import { isAccountBelt, isRankAbove, mayVouchFor, type RosterRank } from '@jiu-jitsu/domain/coaching';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { ROSTER_BELTS } from '@jiu-jitsu/domain/members';
import type { Member } from '@jiu-jitsu/domain/schemas/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBeltName } from '@/components/Belt';
import { IconButton } from '@/components/Button';
import { SelectField } from '@/components/form/SelectField';
import { Icon } from '@/components/Icon';
import { IconLine } from '@/components/IconLine';
import { Row, Stack } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { colors, radii, space, tones } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { useFormat } from '@/i18n/format';

import { MemberRow } from '../academies/members/MemberRow';
import { suggestedRank } from './usePromotions';

interface PromotionRowProps {
  member: Member;
  /** Unless the member is picked, there is none. */
  rank: RosterRank | undefined;
  onChange(rank: RosterRank | undefined): void;
  /** Shows the belt and stripe pickers from the start. */
  isOpen?: boolean;
}

const STRIPE_COUNTS = Array.from({ length: LIMITS.stripes.max + 1 }, (_, count) => count);

function RankPickers({ member, rank, onChange }: PromotionRowProps & { rank: RosterRank }) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const me = useMe();
  const stripesFor = (belt: RosterRank['belt']) =>
    STRIPE_COUNTS.filter((stripes) => isRankAbove({ belt, stripes }, member));
  const belts = ROSTER_BELTS.filter(
    (belt) =>
      (member.isChild || isAccountBelt(belt) || belt === member.belt) &&
      mayVouchFor(me.belt, belt) &&
      stripesFor(belt).length > 0,
  );
  return (
    <Row gap="xs" style={styles.pickers}>
      <Stack grows>
        <SelectField
          label={t('promote.newBelt')}
          options={belts.map((value) => ({ value, label: t(`belts.${value}`) }))}
          value={rank.belt}
          onChange={(belt) => onChange({ belt, stripes: stripesFor(belt)[0] ?? 0 })}
        />
      </Stack>
      <Stack style={styles.stripes}>
        <SelectField
          label={t('profile.stripes')}
          options={stripesFor(rank.belt).map((value) => ({ value, label: number(value) }))}
          value={rank.stripes}
          onChange={(stripes) => onChange({ ...rank, stripes })}
        />
      </Stack>
    </Row>
  );
}

/** One tap picks a member for their usual next rank, and the pencil chooses another. */
export function PromotionRow(props: PromotionRowProps) {
  const { member, rank, onChange, isOpen } = props;
  const { t } = useTranslation();
  const beltName = useBeltName();
  const suggested = suggestedRank(member, useMe());
  // The list reuses a row for another member, so this holds whose pickers are open.
  const [openFor, setOpenFor] = useState<string>();
  const showsPickers = isOpen || openFor === member.id;
  const boxColor = rank ? tones.success.ink : suggested ? colors.brandDeep : colors.line;
  return (
    <>
      <Row gap="xxs">
        <Touchable
          role="checkbox"
          aria-checked={Boolean(rank)}
          disabled={!suggested}
          onPress={() => onChange(rank ? undefined : suggested)}
          style={styles.row}
        >
          <MemberRow
            member={member}
            leading={<Icon name={rank ? 'check-square' : 'square'} size={26} color={boxColor} />}
          >
            {rank && <IconLine icon="arrow-up-circle" tone="success" text={beltName(rank.belt, rank.stripes)} />}
          </MemberRow>
        </Touchable>
        {rank && !showsPickers && (
          <IconButton
            icon="edit-2"
            label={t('promote.change', { name: member.name })}
            onPress={() => setOpenFor(member.id)}
          />
        )}
      </Row>
      {rank && showsPickers && <RankPickers {...props} rank={rank} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, borderRadius: radii.sm },
  pickers: { paddingTop: space.xxs, paddingBottom: space.sm },
  stripes: { width: 104 },
});
