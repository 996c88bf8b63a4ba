import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAthleteQuery } from '@/api/athletes';
import { EmptyState, Loaded } from '@/components/States';
import { useIsBlocked } from '@/hooks/useIsBlocked';
import { useMe } from '@/hooks/useMe';

/** Gives its children the athlete, who may be oneself, unless they are blocked or unknown. */
export function AthleteGate({ id, children }: { id: string; children(athlete: PublicProfile): ReactNode }) {
  const { t } = useTranslation();
  const me = useMe();
  const isBlocked = useIsBlocked();
  const query = useAthleteQuery(id, { skip: id === me.id });
  if (id === me.id) return children(me);
  if (isBlocked(id)) return <EmptyState icon="slash" title={t('common.notAvailable')} />;
  return <Loaded query={query}>{children}</Loaded>;
}
