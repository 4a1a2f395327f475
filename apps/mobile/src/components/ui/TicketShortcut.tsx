import { createContext, use, type ReactNode } from 'react';

export interface TicketShortcutProps {
  /** Called before the ticket opens, so that a sheet can close. */
  onOpen?: () => void;
}

/** The root layout supplies the button, since shared components cannot import a feature. */
export const TicketShortcutContext = createContext<
  ((props: TicketShortcutProps) => ReactNode) | null
>(null);

/** Opens the Active ticket in one tap, if there is one. It belongs in every title row outside the tabs. */
export function TicketShortcut(props: TicketShortcutProps): ReactNode {
  return use(TicketShortcutContext)?.(props);
}
