import type { Member, MemberSummary } from '@jiu-jitsu/domain/schemas/members';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { BeltWithName } from '@/components/Belt';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/i18n/format';

/** A record's name. One that went with a deleted account is worded in the reader's language. */
export function useMemberName(): (member: Pick<MemberSummary, 'name' | 'isDeleted'>) => string {
  const { t } = useTranslation();
  return ({ name, isDeleted }) => (isDeleted ? t('members.deleted') : name);
}

/** A record may have no belt. */
export function MemberBelt({ belt, stripes }: Pick<MemberSummary, 'belt' | 'stripes'>) {
  return belt && <BeltWithName belt={belt} stripes={stripes} />;
}

type MemberRowProps = Omit<ComponentProps<typeof ListRow>, 'title'> & { member: MemberSummary };

export function MemberRow({ member, children, ...row }: MemberRowProps) {
  const name = useMemberName()(member);
  return (
    <ListRow title={name} leading={<Avatar name={name} photoUrl={null} size={40} />} {...row}>
      <MemberBelt belt={member.belt} stripes={member.stripes} />
      {children}
    </ListRow>
  );
}

/** What tells namesakes apart. */
export function useTellingDetails(): (member: Member) => string {
  const format = useFormat();
  return ({ birthDate, guardian, email }) =>
    [birthDate && format.date(birthDate), guardian ?? email].filter(Boolean).join(' · ');
}
