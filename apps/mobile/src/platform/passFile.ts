import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

let deleteTimer: ReturnType<typeof setTimeout> | undefined;

const passFile = (): File => new File(Paths.cache, 'Ticket.pkpass');

/** A pass holds its barcode in the clear, so the file is not left lying. */
export function deletePassFile(): void {
  try {
    const file = passFile();
    if (file.exists) file.delete();
  } catch {
    // This runs at launch, where it must not keep a ticket from opening. The next launch tries again.
  }
}

/** Offers a pass through the share sheet, which never says what the rider did with it. */
export async function sharePassFile(bytes: Uint8Array): Promise<void> {
  const file = passFile();
  clearTimeout(deleteTimer);
  try {
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, {
      UTI: 'com.apple.pkpass',
      mimeType: 'application/vnd.apple.pkpass',
    });
  } finally {
    // Android's chooser can return before the chosen app has read the file.
    if (Platform.OS === 'android') deleteTimer = setTimeout(deletePassFile, 60_000);
    else deletePassFile();
  }
}
