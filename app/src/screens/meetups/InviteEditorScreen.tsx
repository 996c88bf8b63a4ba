import { teaches } from '@jiu-jitsu/domain/challengeRule';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { parseDecimal } from '@jiu-jitsu/domain/numbers';
import { checkNumber, checkText } from '@jiu-jitsu/domain/problems';
import type { Invite } from '@jiu-jitsu/domain/schemas/meetups';
import { useTranslation } from 'react-i18next';

import { sendInvite } from '@/api/meetups';
import { AthleteRow } from '@/components/AthleteRow';
import { TextField } from '@/components/form/TextField';
import { useMe } from '@/hooks/useMe';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { EditorFrame } from './EditorFrame';
import { PriceSection, WhereAndWhen } from './TermsFields';
import { readCarried } from './termsForm';
import { useEditor } from './useEditor';

const USUAL_MINUTES = 60;

export function InviteEditorScreen({ route: { params } }: ScreenProps<'InviteEditor'>) {
  const { t } = useTranslation();
  const me = useMe();
  const language = useLanguage();
  const { typedNumber } = useFormat();
  const editor = useEditor<{ durationMin: string; note: string }, Invite>({
    kind: 'invite',
    write: sendInvite,
    params,
    initial: (draft) => ({
      ...(!draft && readCarried(params)),
      durationMin: typedNumber(draft?.durationMin ?? USUAL_MINUTES),
      note: draft?.note ?? '',
    }),
    check: ({ durationMin, note }) => ({
      durationMin: checkNumber(parseDecimal(durationMin, language), LIMITS.durationMin),
      note: checkText(note, LIMITS.longText),
    }),
    build: ({ durationMin, note }, shared) => ({
      ...shared,
      kind: 'invite',
      fromId: me.id,
      toId: params.id,
      durationMin: parseDecimal(durationMin, language) ?? USUAL_MINUTES,
      note: note.trim(),
      fromInstructor: teaches(me),
      rescheduled: false,
      agreedStartAt: null,
    }),
  });
  const { field } = editor.form;

  return (
    <EditorFrame kind="invite" editor={editor}>
      {(invitee) => (
        <>
          <AthleteRow athlete={invitee} />
          <WhereAndWhen editor={editor} recipient={invitee}>
            <TextField label={t('meetup.duration')} inputMode="numeric" {...field('durationMin')} />
          </WhereAndWhen>
          <PriceSection editor={editor}>
            <TextField label={t('meetup.note')} multiline {...field('note')} />
          </PriceSection>
        </>
      )}
    </EditorFrame>
  );
}
