import type { Member } from '@jiu-jitsu/domain/schemas/members';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/form/SearchField';
import { ListSection } from '@/components/ListRow';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { useSettledText } from '@/hooks/useSettledText';

import { useMatchingMembers, useRoster } from './useRoster';

const MOST_SHOWN = 12;

interface MemberPickerProps {
  academyId: string;
  isEligible(member: Member): boolean;
  /** What is listed before anything is typed. The first of the roster unless given. */
  suggested?: Member[];
  /** What to say when nobody is listed and nothing is typed. */
  emptyText?: string;
  renderRow(member: Member): ReactElement;
}

/** A search of the roster, for choosing one record. */
export function MemberPicker({ academyId, isEligible, suggested, emptyText, renderRow }: MemberPickerProps) {
  const { t } = useTranslation();
  const typing = useSettledText();
  const { query, members } = useRoster(academyId);
  const matching = useMatchingMembers(academyId, members, typing.settled);
  const found = (typing.settled ? matching : (suggested ?? members)).filter(isEligible);
  const note = found.length === 0 ? (typing.settled ? t('members.noMatch') : emptyText) : undefined;
  return (
    <>
      <SearchField label={t('members.search')} typing={typing} />
      <Loaded query={query}>
        {() => (
          <ListSection>
            {found.slice(0, MOST_SHOWN).map((member) => (
              <Fragment key={member.id}>{renderRow(member)}</Fragment>
            ))}
            {note && <Text variant="caption">{note}</Text>}
            {found.length > MOST_SHOWN && <Text variant="caption">{t('members.searchForMore')}</Text>}
          </ListSection>
        )}
      </Loaded>
    </>
  );
}
