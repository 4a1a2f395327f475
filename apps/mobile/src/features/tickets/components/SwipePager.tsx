import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, type ViewStyle } from 'react-native';

/** How far a finger travels before it is a drag, and before it turns the page. */
const DRAG_THRESHOLD = 12;
const PAGE_THRESHOLD = 56;

/** Or a browser would take a sideways drag for scrolling, or for selecting text. */
const BROWSER_STYLE = Platform.select({ web: { touchAction: 'pan-y', userSelect: 'none' } });

interface SwipePagerProps {
  /** 1 for a swipe to the next page, -1 for the previous one. */
  onPage: (step: number) => void;
  children: ReactNode;
}

/** Follows a sideways drag. Only the page in view is drawn, however many there are. */
export function SwipePager({ onPage, children }: SwipePagerProps): ReactElement {
  const [offsetX] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(DRAG_THRESHOLD, 2 * Math.abs(dy)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, { dx }) => offsetX.setValue(dx / 2),
        onPanResponderTerminate: () => offsetX.setValue(0),
        onPanResponderRelease: (_, { dx }) => {
          offsetX.setValue(0);
          if (Math.abs(dx) >= PAGE_THRESHOLD) onPage(-Math.sign(dx));
        },
      }),
    [offsetX, onPage],
  );
  return (
    <Animated.View
      {...panHandlers}
      style={[BROWSER_STYLE as ViewStyle, { transform: [{ translateX: offsetX }] }]}
    >
      {children}
    </Animated.View>
  );
}
