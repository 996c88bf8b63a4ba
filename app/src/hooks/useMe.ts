import type { OwnProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { createContext, useContext } from 'react';

export const MeContext = createContext<OwnProfile | null>(null);

/** The signed-in athlete, with their queued changes. It is there at once, offline too. */
export function useMe(): OwnProfile {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe needs a signed-in athlete');
  return me;
}
