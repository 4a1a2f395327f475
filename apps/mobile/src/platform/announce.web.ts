import type { View } from 'react-native';

// A browser announces only changes to a live region that is already in the page.
const region = document.body.appendChild(document.createElement('div'));
region.ariaLive = 'polite';
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';

export function announce(text: string): void {
  region.textContent = text;
}

export function setAccessibilityFocus(view: View): void {
  (view as unknown as HTMLElement).focus({ preventScroll: true });
}
