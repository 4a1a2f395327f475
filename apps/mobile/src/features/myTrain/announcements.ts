import { create } from 'zustand';
import { announce } from '@/platform/announce';
import type { BannerMessage } from './model/messages';

/** What the banner shows, until the rider dismisses it. */
export const useBannerMessages = create(() => ({ messages: [] as BannerMessage[] }));

/** Rewords the matching messages that still show, in silence, and removes those that no longer hold. */
export function refreshBannerMessages(
  matches: (message: BannerMessage) => boolean,
  current: BannerMessage[],
): void {
  const { messages } = useBannerMessages.getState();
  if (!messages.some(matches)) return;
  useBannerMessages.setState({
    messages: messages.flatMap((message) =>
      matches(message) ? current.filter(({ topic }) => topic === message.topic) : message,
    ),
  });
}

export function removeBannerMessages(matches: (message: BannerMessage) => boolean): void {
  refreshBannerMessages(matches, []);
}

export function clearBannerMessages(): void {
  removeBannerMessages(() => true);
}

/** Shows messages in the banner, and has a screen reader say them. */
export function showBannerMessages(added: BannerMessage[]): void {
  if (added.length === 0) return;
  removeBannerMessages(({ topic }) => added.some((message) => message.topic === topic));
  useBannerMessages.setState(({ messages }) => ({ messages: [...messages, ...added] }));
  announce(added.flatMap(({ title, text }) => (text ? [title, text] : title)).join('. '));
}
