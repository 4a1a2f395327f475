import { useFocusEffect, useNavigation } from 'expo-router/react-navigation';
import { startTransition, useCallback, useState } from 'react';

/**
 * Runs an effect for as long as the screen is in view. Expo Router's own `useFocusEffect` also
 * draws its caller again at every change of screen, which holds up the screen that is opening.
 */
export const useWhileInView = useFocusEffect;

/** Whether the screen is in view. One that is covered learns so after the new one is drawn. */
export function useInView(): boolean {
  const [inView, setInView] = useState(useNavigation().isFocused);
  useWhileInView(
    useCallback(() => {
      setInView(true);
      return () => startTransition(() => setInView(false));
    }, []),
  );
  return inView;
}
