import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { ReactNode } from 'react';

import { asFailure, NOT_AVAILABLE } from '@/api/failure';
import { Screen } from '@/components/Screen';
import { ErrorState, LoadingRows } from '@/components/States';
import { useMe } from '@/hooks/useMe';
import type { Shown } from '@/store/outbox/overlays';

import { useAcademy } from './useAcademies';

interface WithAcademyProps {
  id: string;
  /** The screen's title until there is an academy to show. */
  title: string;
  isForOwner?: boolean;
  children(academy: Shown<Academy>, isOwner: boolean): ReactNode;
}

/** The loading, error and offline states of a screen that is about one academy. */
export function WithAcademy({ id, title, isForOwner, children }: WithAcademyProps) {
  const { currentData: academy, error, refetch } = useAcademy(id);
  const isOwner = useMe().id === academy?.ownerId;
  const failure = academy && isForOwner && !isOwner ? NOT_AVAILABLE : asFailure(error);
  if (academy && failure?.status !== 404) return children(academy, isOwner);
  return <Screen title={title}>{failure ? <ErrorState error={failure} onRetry={refetch} /> : <LoadingRows />}</Screen>;
}
