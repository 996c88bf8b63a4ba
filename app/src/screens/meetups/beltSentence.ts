import type { BeltReason } from '@jiu-jitsu/domain/challengeRule';
import type { Side } from '@jiu-jitsu/domain/meetups';

import { i18n } from '@/i18n';

/** A belt reason in words, for the reader on `side`. `name` is the other party's. */
export function beltSentence({ challengerBelt, opponentBelt }: BeltReason, side: Side, name: string): string {
  const sentences =
    side === 'from'
      ? [i18n.t(`rule.range.${challengerBelt}`), i18n.t(`rule.isBelt.${opponentBelt}`, { name })]
      : [i18n.t(`rule.isBelt.${challengerBelt}`, { name }), i18n.t('rule.youAreOutOfRange')];
  return sentences.join(' ');
}
