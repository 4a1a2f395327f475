import { useMemo, useRef } from 'react';
import { PanResponder, type GestureResponderHandlers, type NativeTouchEvent } from 'react-native';
import type { Point } from '../model/camera';

/** A touch that moves less than this is a tap on a train. */
const TAP_SLOP = 4;

type TouchState = Point & { fingers: number; spread: number };

function touchStateOf(touches: NativeTouchEvent[]): TouchState | null {
  const [first, second = first] = touches;
  if (!first || !second) return null;
  return {
    fingers: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) || 1,
  };
}

/** Turns drags, pinches and a mouse wheel into steps. `panZoom` must keep its identity. */
export function usePanZoom(
  panZoom: (shift: Point, factor: number) => void,
): GestureResponderHandlers & { onWheel: (event: { deltaY: number }) => void } {
  const last = useRef<TouchState | null>(null);
  return useMemo(
    () => ({
      ...PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_, { dx, dy }) => Math.hypot(dx, dy) > TAP_SLOP,
        onPanResponderTerminationRequest: () => false,
        onPanResponderGrant: ({ nativeEvent }) => {
          last.current = touchStateOf(nativeEvent.touches);
        },
        onPanResponderMove: ({ nativeEvent }) => {
          const [from, to] = [last.current, touchStateOf(nativeEvent.touches)];
          last.current = to;
          // A finger that lands or lifts moves the touches' centre, but must not move the map.
          if (from && to && from.fingers === to.fingers)
            panZoom({ x: to.x - from.x, y: to.y - from.y }, to.spread / from.spread);
        },
      }).panHandlers,
      onWheel: ({ deltaY }) => panZoom({ x: 0, y: 0 }, 2 ** (-deltaY / 300)),
    }),
    [panZoom],
  );
}
