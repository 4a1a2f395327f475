import { Share } from 'react-native';

/** Hands text to the system's share sheet. `fileName` is for the web build, which saves a file. */
export const shareText: (text: string, fileName: string) => Promise<unknown> = (message) =>
  Share.share({ message });
