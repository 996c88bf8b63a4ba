import { hasRole, type Role } from '@jiu-jitsu/domain/members';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { ReactNode } from 'react';

import { asFailure, NOT_AVAILABLE } from '@/api/failure';
import { Screen } from '@/components/Screen';
import { ErrorState, LoadingRows } from '@/components/States';
import type { Shown } from '@/store/outbox/overlays';

import { useAcademy } from './useAcademies';

interface WithAcademyProps {
  id: string;
  /** The screen's title until there is an academy to show. */
  title: string;
  /** The role that the screen is for. Anyone else finds it not available. */
  least?: Role;
  children(academy: Shown<Academy>): ReactNode;
}

/** The loading, error and offline states of a screen that is about one academy. */
export function WithAcademy({ id, title, least = 'visitor', children }: WithAcademyProps) {
  const { currentData: academy, error, refetch } = useAcademy(id);
  const failure = academy && !hasRole(academy.role, least) ? NOT_AVAILABLE : asFailure(error);
  if (academy && failure?.status !== 404) return children(academy);
  return <Screen title={title}>{failure ? <ErrorState error={failure} onRetry={refetch} /> : <LoadingRows />}</Screen>;
}
