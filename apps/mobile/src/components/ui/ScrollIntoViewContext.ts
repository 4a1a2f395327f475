import { createContext } from 'react';
import type { View } from 'react-native';

/** Brings a view into sight. A sheet that shows only a few rows provides it; a page has no need. */
export const ScrollIntoViewContext = createContext<(view: View) => void>(() => {});
