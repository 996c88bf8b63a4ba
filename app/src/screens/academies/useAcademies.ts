import type { Academy, AcademySummary } from '@jiu-jitsu/domain/schemas/academies';
import { useMemo } from 'react';

import {
  academyRead,
  changeAcademy,
  createAcademy,
  deleteAcademy,
  followedAcademiesRead,
  ownedAcademiesRead,
  setFollowing,
} from '@/api/academies';
import { useItems } from '@/components/PagedList';
import { useMe } from '@/hooks/useMe';
import { usePagedRead, useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay, upsertById, withoutId, type Shown } from '@/store/outbox/overlays';

type Listed = Shown<AcademySummary>[];
const NONE: Listed = [];

const IN_EVERY_LIST = [
  overlay(changeAcademy, (listed: Listed, { preview }, isWaiting) =>
    listed.map((academy) => (academy.id === preview.id ? { ...preview, isWaiting } : academy)),
  ),
  overlay(deleteAcademy, withoutId<Listed[number]>),
];
const IN_OWNED = [
  ...IN_EVERY_LIST,
  overlay(createAcademy, (listed: Listed, { preview }, isWaiting) => upsertById(listed, { ...preview, isWaiting })),
];
const IN_FOLLOWED = [
  ...IN_EVERY_LIST,
  overlay(setFollowing, (listed: Listed, { academy, isFollowing }, isWaiting) =>
    isFollowing ? upsertById(listed, { ...academy, isWaiting }) : withoutId(listed, academy.id),
  ),
];

export function useOwnedAcademies() {
  const query = useRead(ownedAcademiesRead);
  return { query, academies: useWithQueuedWrites<Listed>(query.currentData?.items ?? NONE, IN_OWNED) };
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

function pageOverlays(id: string) {
  return [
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
