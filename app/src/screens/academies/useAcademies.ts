import type { Academy, AcademySummary, Ties } from '@jiu-jitsu/domain/schemas/academies';
import { useMemo } from 'react';

import {
  academyRead,
  answerMembership,
  answerTeaching,
  changeAcademy,
  createAcademy,
  deleteAcademy,
  followedAcademiesRead,
  membershipsRead,
  setFollowing,
  summaryOf,
  type TieAnswer,
} from '@/api/academies';
import { useItems } from '@/components/PagedList';
import { useMe } from '@/hooks/useMe';
import { usePagedRead, useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay, upsertById, withoutId, type Shown } from '@/store/outbox/overlays';

export type ListedAcademy = Shown<AcademySummary & Partial<Ties>>;
type Listed = ListedAcademy[];
const NONE: Listed = [];

const IN_EVERY_LIST = [
  overlay(changeAcademy, (listed: Listed, { preview }, isWaiting) =>
    listed.map((academy) => (academy.id === preview.id ? { ...academy, ...summaryOf(preview), isWaiting } : academy)),
  ),
  overlay(deleteAcademy, withoutId<Listed[number]>),
];
const IN_OWN = [
  ...IN_EVERY_LIST,
  overlay(createAcademy, (listed: Listed, { preview }, isWaiting) => upsertById(listed, { ...preview, isWaiting })),
];
const IN_FOLLOWED = [
  ...IN_EVERY_LIST,
  overlay(setFollowing, (listed: Listed, { academy, isFollowing }, isWaiting) =>
    isFollowing ? upsertById(listed, { ...academy, isWaiting }) : withoutId(listed, academy.id),
  ),
];

/** The academies that the athlete runs, belongs to or teaches at, and those where an answer is awaited. */
export function useOwnAcademies() {
  const query = useRead(membershipsRead);
  return { query, academies: useWithQueuedWrites<Listed>(query.currentData?.items ?? NONE, IN_OWN) };
}

export function useFollowedAcademies(athleteId: string) {
  const query = usePagedRead(followedAcademiesRead, athleteId);
  const overlays = useMe().id === athleteId ? IN_FOLLOWED : IN_EVERY_LIST;
  return { query, academies: useWithQueuedWrites<Listed>(useItems(query), overlays) };
}

/** A holder, so that an academy which was created offline can be laid over no data at all. */
interface Found {
  academy?: Shown<Academy>;
  isQueued?: boolean;
}

function afterJoining({ membership, role }: Academy, isYes: boolean): Partial<Ties> {
  if (!isYes) return { membership: 'none', role: 'visitor' };
  if (membership === 'offered') return { membership: 'member', role: 'member' };
  return { membership: membership === 'member' ? membership : 'requested', role };
}

function pageOverlays(id: string) {
  const answered =
    (change: (academy: Academy, isYes: boolean) => Partial<Ties>) =>
    (found: Found, { academy: target, isYes }: TieAnswer, isWaiting: boolean): Found =>
      found.academy?.id === target.id
        ? { ...found, academy: { ...found.academy, ...change(found.academy, isYes), isWaiting } }
        : found;
  return [
    overlay(answerMembership, answered(afterJoining)),
    overlay(
      answerTeaching,
      answered((_, isYes) => ({ teaching: isYes ? 'listed' : 'none' })),
    ),
    overlay(createAcademy, (found: Found, { preview }, isWaiting) =>
      preview.id === id ? { academy: { ...(found.academy ?? preview), isWaiting }, isQueued: true } : found,
    ),
    overlay(changeAcademy, (found: Found, { preview }, isWaiting) => {
      if (preview.id !== id) return found;
      const { isFollowing, followerCount } = found.academy ?? preview;
      return { ...found, academy: { ...preview, isFollowing, followerCount, isWaiting } };
    }),
    overlay(setFollowing, (found: Found, { academy: target, isFollowing }, isWaiting) => {
      const { academy } = found;
      if (academy?.id !== target.id) return found;
      const followerCount = academy.followerCount - Number(academy.isFollowing) + Number(isFollowing);
      return { ...found, academy: { ...academy, isFollowing, followerCount, isWaiting } };
    }),
  ];
}

/** An academy with the queued writes laid over it, in the shape that `Loaded` takes. */
export function useAcademy(id: string) {
  const { currentData, error, refetch } = useRead(academyRead, id);
  const found = useMemo((): Found => ({ academy: currentData }), [currentData]);
  const overlays = useMemo(() => pageOverlays(id), [id]);
  const { academy, isQueued } = useWithQueuedWrites(found, overlays);
  return { currentData: academy, error: isQueued ? undefined : error, refetch };
}
