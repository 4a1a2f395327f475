import {
  createContext,
  startTransition,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

interface ScreenProps {
  navigation: {
    isFocused(): boolean;
    addListener(event: 'focus' | 'blur', listener: () => void): () => void;
  };
  children: ReactNode;
}

const InViewContext = createContext(true);

function InViewProvider({ navigation, children }: ScreenProps): ReactElement {
  const [inView, setInView] = useState(() => navigation.isFocused());
  useEffect(() => {
    setInView(navigation.isFocused());
    const removers = [
      navigation.addListener('focus', () => setInView(true)),
      navigation.addListener('blur', () => startTransition(() => setInView(false))),
    ];
    return () => removers.forEach((remove) => remove());
  }, [navigation]);
  return <InViewContext value={inView}>{children}</InViewContext>;
}

/** A navigator's `screenLayout`, which `useScreenInView` needs. */
export const inViewScreenLayout = ({ navigation, children }: ScreenProps): ReactElement => (
  <InViewProvider navigation={navigation}>{children}</InViewProvider>
);

/**
 * Like `useIsFocused`, but a screen that is covered renders again only after the new screen has
 * been drawn, and so does not delay it.
 */
export function useScreenInView(): boolean {
  return use(InViewContext);
}
