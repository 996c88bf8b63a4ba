import type { Point } from '@jiu-jitsu/domain/geo';
import { useCallback, useEffect, useRef, useState } from 'react';

import { locateDevice, type LocationProblem, type PositionRequest } from '@/utils/devicePosition';

/** For a button that asks for the device's position. A fix that comes after `cancel`, or after leaving, is ignored. */
export function useLocate(onFound: (position: Point) => unknown, { withinM }: Pick<PositionRequest, 'withinM'> = {}) {
  const [state, setState] = useState<{ isLocating?: boolean; problem?: LocationProblem }>({});
  const attempt = useRef(0);
  const cancel = useCallback(() => {
    attempt.current++;
    setState({});
  }, []);
  useEffect(() => cancel, [cancel]);

  /** Gives false if there is a problem to show. */
  async function locate(): Promise<boolean> {
    const mine = ++attempt.current;
    setState({ isLocating: true });
    const { position, problem } = await locateDevice({ ask: true, withinM });
    if (mine !== attempt.current) return true;
    setState({ problem });
    if (position) onFound(position);
    return !problem;
  }

  return { locate, cancel, isLocating: state.isLocating ?? false, problem: state.problem };
}
