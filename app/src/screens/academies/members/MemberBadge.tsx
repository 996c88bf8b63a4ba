import { useTranslation } from 'react-i18next';

import { Badge, WaitingBadge } from '@/components/Badge';

import type { ListedMember } from './useRoster';

/** The one thing that sets a record apart from an ordinary student's, if anything does. */
export function MemberBadge({ member }: { member: ListedMember }) {
  const { t } = useTranslation();
  if (member.isWaiting) return <WaitingBadge />;
  if (member.status === 'left') return <Badge tone="danger" label={t('members.groups.left')} />;
  if (member.isOffer) return <Badge tone="warning" label={t('members.invited')} />;
  return member.role === 'student' ? null : <Badge tone="info" label={t(`members.roles.${member.role}`)} />;
}
