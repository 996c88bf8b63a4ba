import { isChallengeReason, mayOfferPrize } from '@jiu-jitsu/domain/challengeRule';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { ATTIRES, FORMATS, settlingDeadline, TIME_LIMIT_MIN } from '@jiu-jitsu/domain/meetups';
import { checkText } from '@jiu-jitsu/domain/problems';
import type { Challenge } from '@jiu-jitsu/domain/schemas/meetups';
import { characters } from '@jiu-jitsu/domain/text';
import { useTranslation } from 'react-i18next';

import { sendChallenge } from '@/api/meetups';
import { AthleteRow } from '@/components/AthleteRow';
import { EligibilityBadge } from '@/components/EligibilityBadge';
import { ChoiceField } from '@/components/form/ChoiceField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/Layout';
import { useMe } from '@/hooks/useMe';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { BeltReasonCard } from './BeltReasonCard';
import { EditorFrame } from './EditorFrame';
import { asContender, Matchup } from './Matchup';
import { FieldReason, PriceSection, WhereAndWhen } from './TermsFields';
import { carryTerms } from './termsForm';
import { useEditor } from './useEditor';

type ChallengeValues = Challenge['rules'] & { prize: string };

const { min, max } = TIME_LIMIT_MIN;
const TIME_LIMITS = Array.from({ length: max - min + 1 }, (_, at) => min + at);

export function ChallengeEditorScreen({ route: { params }, navigation }: ScreenProps<'ChallengeEditor'>) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const me = useMe();
  const editor = useEditor<ChallengeValues, Challenge>({
    kind: 'challenge',
    write: sendChallenge,
    params,
    initial: (draft) => ({
      timeLimitMin: 5,
      attire: me.style === 'no_gi' ? 'no_gi' : 'gi',
      format: 'points',
      ...draft?.rules,
      prize: draft?.prize ?? '',
    }),
    check: ({ prize }) => ({ prize: checkText(prize, LIMITS.prize) }),
    build: ({ timeLimitMin, attire, format, prize }, shared) => ({
      ...shared,
      kind: 'challenge',
      challengerId: me.id,
      opponentId: params.id,
      rules: { timeLimitMin, attire, format },
      prize: prize.trim() || null,
      reasons: [],
      challenger: null,
      opponent: null,
      settleBy: settlingDeadline(new Date(shared.startAt)).toISOString(),
      resultByChallenger: null,
      resultByOpponent: null,
      winnerId: null,
    }),
  });
  const { form, pairReason } = editor;
  const { prize } = form.values;
  const inviteInstead = () =>
    editor.leave(() => navigation.replace('InviteEditor', { id: params.id, ...carryTerms(form.values) }));

  return (
    <EditorFrame kind="challenge" editor={editor} onInviteInstead={inviteInstead}>
      {(opponent) => (
        <>
          <AthleteRow athlete={opponent}>{!pairReason && <EligibilityBadge opponent={opponent} />}</AthleteRow>
          {editor.pairReasons.filter(isChallengeReason).map((reason) => (
            <BeltReasonCard key={reason.code} reason={reason} side="from" otherName={opponent.displayName} />
          ))}
          {!pairReason && 'unsettled' in opponent && (
            <Matchup own={asContender(me)} theirs={asContender(opponent)} name={opponent.displayName} />
          )}
          <Card title={t('challenge.rules')}>
            <SelectField
              label={t('challenge.timeLimit')}
              options={TIME_LIMITS.map((value) => ({ value, label: t('common.minutes', { value: number(value) }) }))}
              {...form.field('timeLimitMin')}
            />
            <ChoiceField
              label={t('profile.style')}
              options={ATTIRES.map((value) => ({ value, label: t(`styles.${value}`) }))}
              {...form.field('attire')}
            />
            <ChoiceField
              label={t('challenge.format')}
              options={FORMATS.map((value) => ({ value, label: t(`challenge.formats.${value}`) }))}
              {...form.field('format')}
            />
          </Card>
          <WhereAndWhen editor={editor} recipient={opponent} />
          <PriceSection editor={editor}>
            {(mayOfferPrize(me) || prize !== '') && (
              <TextField
                label={t('challenge.prize')}
                hint={t('challenge.prizeHint', {
                  used: number(characters(prize.trim()).length),
                  limit: number(LIMITS.prize.max),
                })}
                {...form.field('prize')}
              />
            )}
            <FieldReason editor={editor} code="prize_under_18" onRemove={() => form.set({ prize: '' })} />
          </PriceSection>
        </>
      )}
    </EditorFrame>
  );
}
