import type { Point } from '@jiu-jitsu/domain/geo';
import { useState } from 'react';

import { devicePosition } from '@/utils/devicePosition';

/** For a button that asks for the device's position. */
export function useLocate(onFound: (position: Point) => unknown) {
  const [state, setState] = useState<'idle' | 'locating' | 'failed'>('idle');
  async function locate(): Promise<boolean> {
    setState('locating');
    const position = await devicePosition({ ask: true });
    setState(position ? 'idle' : 'failed');
    if (position) onFound(position);
    return position !== null;
  }
  return { locate, isLocating: state === 'locating', hasFailed: state === 'failed' };
}
