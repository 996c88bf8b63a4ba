import { useState } from 'react';

import { useIsOnline } from '@/store/hooks';

/** `request` as it last was with a connection. Offline, the map keeps what it has, wherever it is moved. */
export function useLastOnline<Request extends object>(request: Request): Request {
  const isOnline = useIsOnline();
  const [last, setLast] = useState(request);
  if (isOnline && JSON.stringify(request) !== JSON.stringify(last)) setLast(request);
  return last;
}
