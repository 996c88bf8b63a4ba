import type { FlatPoint } from '@jiu-jitsu/domain/mapFrame';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Platform, type GestureResponderEvent, type View, type ViewProps } from 'react-native';

import { dragged, MIDDLE, type Camera } from './camera';
import type { SurfaceProps } from './surface';

const TAP_SLOP = 6;
const KEY_STEP = 80;
const PAN_KEYS: Record<string, FlatPoint> = {
  ArrowLeft: { x: KEY_STEP, y: 0 },
  ArrowRight: { x: -KEY_STEP, y: 0 },
  ArrowUp: { x: 0, y: KEY_STEP },
  ArrowDown: { x: 0, y: -KEY_STEP },
};
const ZOOM_KEYS: Record<string, number> = { '+': 2, '=': 2, '-': 0.5 };

/** The point between the fingers, on the page, and how far apart they are. */
function gripOf({ nativeEvent }: GestureResponderEvent) {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    gap: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    fingers: nativeEvent.touches.length,
  };
}

function findMiddle(view: View | null, onFound: (middle: FlatPoint) => void): void {
  if (Platform.OS === 'web') {
    // In a browser `measure` answers later, which a quick tap does not wait for.
    const { x, y, width, height } = (view as unknown as HTMLElement).getBoundingClientRect();
    onFound({ x: x + window.scrollX + width / 2, y: y + window.scrollY + height / 2 });
  } else {
    view?.measure((_x, _y, width, height, x, y) => onFound({ x: x + width / 2, y: y + height / 2 }));
  }
}

/** Drag, pinch and tap everywhere; in a browser also the wheel, a double click and the keyboard. */
export function useMapGestures(surface: RefObject<View | null>, { camera, size, onMove, onTap }: SurfaceProps) {
  const middleOnPage = useRef(MIDDLE);
  const touch = useRef<{ grip: ReturnType<typeof gripOf>; camera: Camera; hasMoved: boolean }>(null);
  const fromMiddle = ({ x, y }: FlatPoint) => ({ x: x - middleOnPage.current.x, y: y - middleOnPage.current.y });

  const onBrowserEvent = useEffectEvent((event: Event, element: HTMLElement) => {
    if (event instanceof KeyboardEvent) {
      const [step, factor] = [PAN_KEYS[event.key], ZOOM_KEYS[event.key]];
      if ((!step && !factor) || event.ctrlKey || event.metaKey || event.altKey) return;
      // A focused pin may be about to leave the map.
      element.focus();
      onMove?.(dragged(camera, size, MIDDLE, step ?? MIDDLE, factor));
    } else if (event instanceof MouseEvent) {
      const { left, top } = element.getBoundingClientRect();
      const at = { x: event.clientX - left - size.width / 2, y: event.clientY - top - size.height / 2 };
      // A trackpad's pinch comes as a wheel with the control key, in small steps.
      const steps = event instanceof WheelEvent ? -event.deltaY / (event.deltaMode ? 8 : event.ctrlKey ? 60 : 250) : 1;
      onMove?.(dragged(camera, size, at, at, 2 ** steps));
    }
    event.preventDefault();
  });

  const isMovable = onMove !== undefined;
  useEffect(() => {
    if (Platform.OS !== 'web' || !isMovable) return;
    const element = surface.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    for (const type of ['wheel', 'dblclick', 'keydown']) {
      element.addEventListener(type, (event) => onBrowserEvent(event, element), options);
    }
    // A mouse that drags the map by a pin ends its drag with a click on that pin.
    const dropClick = (event: MouseEvent) => event.detail > 0 && touch.current?.hasMoved && event.stopPropagation();
    element.addEventListener('click', dropClick, { ...options, capture: true });
    return () => listening.abort();
  }, [surface, isMovable]);

  function begin(event: GestureResponderEvent): boolean {
    const grip = gripOf(event);
    touch.current = { grip, camera, hasMoved: grip.fingers > 1 };
    findMiddle(surface.current, (middle) => (middleOnPage.current = middle));
    return false;
  }

  function hasLeftTap(event: GestureResponderEvent): boolean {
    if (!touch.current) return false;
    const [from, to] = [touch.current.grip, gripOf(event)];
    return (touch.current.hasMoved ||= Math.hypot(to.x - from.x, to.y - from.y) > TAP_SLOP);
  }

  function move(event: GestureResponderEvent): void {
    if (!touch.current) return;
    const [from, to] = [touch.current.grip, gripOf(event)];
    if (from.fingers !== to.fingers) {
      touch.current = { grip: to, camera, hasMoved: true };
    } else if (hasLeftTap(event)) {
      const factor = from.gap > 0 ? to.gap / from.gap : 1;
      onMove?.(dragged(touch.current.camera, size, fromMiddle(from), fromMiddle(to), factor));
    }
  }

  function end(): void {
    if (touch.current?.hasMoved === false) onTap?.(dragged(camera, size, fromMiddle(touch.current.grip), MIDDLE));
  }

  const handlers: ViewProps = {
    onStartShouldSetResponderCapture: begin,
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: (event) => event.nativeEvent.touches.length > 0 && hasLeftTap(event),
    // True keeps a scrolling sheet on Android from taking the drag.
    onResponderGrant: () => true,
    onResponderStart: move,
    onResponderMove: move,
    onResponderRelease: end,
    onResponderTerminationRequest: () => false,
  };
  return isMovable ? handlers : {};
}
