import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, type ViewStyle } from 'react-native';

/** How far a finger travels before it is a drag, and before it turns the page. */
const DRAG_FROM = 12;
const TURN_FROM = 56;

/** Or a browser would take a sideways drag for scrolling, or for selecting text. */
const BROWSER_STYLE = Platform.select({ web: { touchAction: 'pan-y', userSelect: 'none' } });

interface SwipeProps {
  /** 1 for a swipe to the next page, -1 for the previous one. */
  onTurn: (step: number) => void;
  children: ReactNode;
}

/** Follows a sideways drag. Only the page in view is drawn, however many there are. */
export function Swipe({ onTurn, children }: SwipeProps): ReactElement {
  const [shift] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(DRAG_FROM, 2 * Math.abs(dy)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, { dx }) => shift.setValue(dx / 2),
        onPanResponderTerminate: () => shift.setValue(0),
        onPanResponderRelease: (_, { dx }) => {
          shift.setValue(0);
          if (Math.abs(dx) >= TURN_FROM) onTurn(-Math.sign(dx));
        },
      }),
    [shift, onTurn],
  );
  return (
    <Animated.View
      {...panHandlers}
      style={[BROWSER_STYLE as ViewStyle, { transform: [{ translateX: shift }] }]}
    >
      {children}
    </Animated.View>
  );
}
