import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { Member } from '@jiu-jitsu/domain/schemas/members';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/failure';
import { admitAthlete, declineRequest } from '@/api/members';
import { AthleteRow } from '@/components/AthleteRow';
import { Button } from '@/components/Button';
import { FormFooter } from '@/components/form/FormFooter';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, tones } from '@/constants/theme';
import { useWrite } from '@/hooks/useWrite';

import { MemberPicker } from './MemberPicker';
import { MemberRow, useTellingDetails } from './MemberRow';

interface OptionProps {
  isChosen: boolean;
  onChoose(): void;
  children(mark: ReactNode): ReactNode;
}

function Option({ isChosen, onChoose, children }: OptionProps) {
  const color = isChosen ? tones.success.ink : colors.fieldLine;
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={onChoose} style={{ borderRadius: radii.sm }}>
      {children(<Icon name={isChosen ? 'check-circle' : 'circle'} size={24} color={color} />)}
    </Touchable>
  );
}

interface AdmitSheetProps {
  academyId: string;
  athlete: AthleteSummary;
  /** Given for someone who asked to join. Anyone else is a follower, who gets an offer. */
  suggestions?: Member[];
  onClose(): void;
}

/** Admits an athlete as a new record or as an existing one. A suggestion is never chosen for staff: names repeat. */
export function AdmitSheet({ academyId: id, athlete, suggestions, onClose }: AdmitSheetProps) {
  const { t } = useTranslation();
  const detailsOf = useTellingDetails();
  const [choice, setChoice] = useState<Member | 'new' | null>(suggestions?.length ? null : 'new');
  const [failure, setFailure] = useState<Failure>();
  const admission = useWrite(admitAthlete);
  const refusal = useWrite(declineRequest);
  const record = choice === 'new' ? null : choice;

  async function admit(): Promise<void> {
    const outcome = await admission.submit({ id, athlete, memberId: record?.id });
    if (outcome.state === 'refused') setFailure(outcome.failure);
    else onClose();
  }

  const action = record
    ? t('members.linkTo', { name: record.name })
    : t(suggestions ? 'members.admit' : 'members.offer');
  return (
    <Sheet title={t(suggestions ? 'members.request' : 'members.inviteFollower')} onClose={onClose}>
      <AthleteRow athlete={athlete} />
      <Text variant="caption">{t('members.whichRecord')}</Text>
      <MemberPicker
        academyId={id}
        suggested={record && !suggestions?.some((each) => each.id === record.id) ? [record] : (suggestions ?? [])}
        isEligible={({ athleteId, isDeleted }) => !athleteId && !isDeleted}
        renderRow={(member) => (
          <Option isChosen={record?.id === member.id} onChoose={() => setChoice(member)}>
            {(mark) => <MemberRow member={member} detail={detailsOf(member)} aside={mark} />}
          </Option>
        )}
      />
      <Option isChosen={choice === 'new'} onChoose={() => setChoice('new')}>
        {(mark) => <ListRow icon="user-plus" title={t('members.newRecord')} aside={mark} />}
      </Option>
      <FormFooter failure={failure} label={action} disabled={!choice} isBusy={admission.isBusy} onPress={admit} />
      {suggestions && (
        <Button
          kind="text"
          label={t('members.decline')}
          onPress={async () => (await refusal.run({ id, athlete })) && onClose()}
        />
      )}
    </Sheet>
  );
}
