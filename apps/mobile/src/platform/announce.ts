import { AccessibilityInfo, type View } from 'react-native';

/** Has a screen reader say this, once it has finished what it is saying. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Moves a screen reader's cursor to a view. */
export function setAccessibilityFocus(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
