import { create } from 'zustand';
import { announce } from '@/platform/announce';
import type { Message } from './model/messages';

/** What the banner shows, until the rider dismisses it. */
export const useAnnouncements = create(() => ({ messages: [] as Message[] }));

export function removeMessages(matches: (message: Message) => boolean): void {
  const { messages } = useAnnouncements.getState();
  if (messages.some(matches))
    useAnnouncements.setState({ messages: messages.filter((message) => !matches(message)) });
}

export function clearMessages(): void {
  removeMessages(() => true);
}

/** Shows messages in the banner, and has a screen reader say them. */
export function showMessages(added: Message[]): void {
  if (added.length === 0) return;
  removeMessages(({ topic }) => added.some((message) => message.topic === topic));
  useAnnouncements.setState(({ messages }) => ({ messages: [...messages, ...added] }));
  announce(added.flatMap(({ title, text }) => (text ? [title, text] : title)).join('. '));
}
