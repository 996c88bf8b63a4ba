import { heldBeltAt } from '@jiu-jitsu/domain/challengeRule';
import type { PublicProfile, Voucher } from '@jiu-jitsu/domain/schemas/athletes';
import { useTranslation } from 'react-i18next';

import { IconLine } from '@/components/IconLine';
import { Stack } from '@/components/Layout';
import { useFormat, WHOLE_DATE } from '@/i18n/format';

export const voucherName = ({ coachName, academyName }: Voucher) =>
  [coachName, academyName].filter(Boolean).join(' · ');

/** Whose word a belt is, and a lowering that is still held against the athlete. */
export function BeltStatus({ athlete }: { athlete: PublicProfile }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { beltConfirmed, confirmedBy } = athlete;
  const held = heldBeltAt(athlete, new Date());
  const confirmation = confirmedBy
    ? t('confirmation.by', { name: voucherName(confirmedBy), date: format.date(confirmedBy.date) })
    : t('confirmation.byACoach');
  return (
    <Stack gap="xxs">
      {beltConfirmed ? (
        <IconLine icon="check-circle" tone="success" text={confirmation} testID="belt-confirmed" />
      ) : (
        <IconLine icon="user" text={t('confirmation.selfDeclared')} />
      )}
      {held && (
        <IconLine
          icon="arrow-down-circle"
          tone="warning"
          testID="belt-lowered"
          text={t(held.belt === athlete.belt ? 'beltChange.raisedAgain' : 'beltChange.held', {
            belt: t(`belts.${held.belt}`),
            date: format.instant(held.until, WHOLE_DATE),
          })}
        />
      )}
    </Stack>
  );
}
