import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { MemberPage } from '@jiu-jitsu/domain/schemas/members';
import { useMemo, type ReactNode } from 'react';

import { memberRead, rosterRead, type MemberKey } from '@/api/members';
import { Screen } from '@/components/Screen';
import { ErrorState, LoadingRows } from '@/components/States';
import { useListedItem, useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';

import { WithAcademy } from '../WithAcademy';
import { rosterOverlays, type ListedMember } from './useRoster';

/** Until its own page has loaded, a record is the roster's row, which has no promotions. */
export type OpenedMember = ListedMember & Partial<MemberPage>;

interface WithMemberProps extends MemberKey {
  title: string;
  children(academy: Academy, member: OpenedMember): ReactNode;
}

/** The loading, error and offline states of a screen that is about one record. */
export function WithMember({ id, memberId, title, children }: WithMemberProps) {
  const { currentData, error, refetch } = useRead(memberRead, { id, memberId });
  const listed = useListedItem(rosterRead, memberId);
  const known = currentData ?? (error?.status === 404 ? undefined : listed);
  const overlays = useMemo(() => rosterOverlays(id), [id]);
  const shown = useWithQueuedWrites<ListedMember[]>(
    useMemo(() => (known ? [known] : []), [known]),
    overlays,
  );
  const member = shown.find((each) => each.id === (known?.id ?? memberId));
  return (
    <WithAcademy id={id} title={title} least="coach">
      {(academy) =>
        member ? (
          children(academy, member)
        ) : (
          <Screen title={title}>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingRows />}</Screen>
        )
      }
    </WithAcademy>
  );
}
