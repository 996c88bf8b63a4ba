import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import type { ReactNode } from 'react';

import { athleteRead } from '@/api/athletes';
import { Loaded } from '@/components/States';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';

/** Gives its children the athlete, who may be oneself, unless they are blocked or unknown. */
export function AthleteGate({ id, children }: { id: string; children(athlete: PublicProfile): ReactNode }) {
  const me = useMe();
  const query = useRead(athleteRead, id, { skip: id === me.id });
  if (id === me.id) return children(me);
  return <Loaded query={query}>{children}</Loaded>;
}
