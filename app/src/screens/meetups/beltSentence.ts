import { isBeltReason, type ChallengeReason } from '@jiu-jitsu/domain/challengeRule';
import type { Side } from '@jiu-jitsu/domain/meetups';

import { currentLanguage, i18n } from '@/i18n';
import { formatFor, WHOLE_DATE } from '@/i18n/format';

/** Why a challenge is ruled out, for the reader on `side`. `name` is the other party's. */
export function beltSentence(reason: ChallengeReason, side: Side, name: string): string {
  if (reason.code === 'belt_recently_lowered') {
    const isOwn = (reason.loweredParty === 'challenger') === (side === 'from');
    const date = formatFor(currentLanguage()).instant(reason.until, WHOLE_DATE);
    return i18n.t(isOwn ? 'rule.youLowered' : 'rule.theyLowered', {
      name,
      date,
      belt: i18n.t(`belts.${reason.earlierBelt}`),
    });
  }
  if (!isBeltReason(reason)) return i18n.t(`rule.preference.${reason.code}`, { name });

  const { challengerBelt, opponentBelt } = reason;
  const sentences =
    side === 'from'
      ? [i18n.t(`rule.range.${challengerBelt}`), i18n.t(`rule.isBelt.${opponentBelt}`, { name })]
      : [i18n.t(`rule.isBelt.${challengerBelt}`, { name }), i18n.t('rule.youAreOutOfRange')];
  return sentences.join(' ');
}
