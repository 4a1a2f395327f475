import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** AES-GCM under one key. Sealed bytes are a 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  /** `label` says what the bytes are. It is not stored, and opening needs the same one. */
  encrypt(plain: Uint8Array, label: string): Promise<Uint8Array>;
  /** Rejects under another key or label, and when a byte has changed. */
  decrypt(sealed: Uint8Array, label: string): Promise<Uint8Array>;
}

const withLabel = (label: string): { additionalData: Uint8Array } => ({
  additionalData: new TextEncoder().encode(label),
});

export const cipher = {
  /** 32 bytes from the system's secure generator. */
  newKey: async (): Promise<Uint8Array> => (await AESEncryptionKey.generate()).bytes(),

  /** Takes a key of 16 or 32 bytes. */
  async withKey(bytes: Uint8Array): Promise<Cipher> {
    const key = await AESEncryptionKey.import(bytes);
    return {
      encrypt: async (plain, label) =>
        (await aesEncryptAsync(plain, key, withLabel(label))).combined(),
      decrypt: async (sealed, label) =>
        aesDecryptAsync(AESSealedData.fromCombined(sealed), key, withLabel(label)),
    };
  },
};
