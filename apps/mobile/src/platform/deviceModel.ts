import type { AppleFoundationModels } from '@react-native-ai/apple';
import { TurboModuleRegistry } from 'react-native';

/** The phone's own language model. Null where it has none, or has not yet downloaded it. */
export function deviceModel(): ((instructions: string, prompt: string) => Promise<string>) | null {
  // Importing the library throws where its native module is absent, and brings a whole SDK along.
  const apple = TurboModuleRegistry.get<typeof AppleFoundationModels>('NativeAppleLLM');
  if (!apple?.isAvailable()) return null;
  return async (instructions, prompt) => {
    const parts = await apple.generateText(
      [
        { role: 'system', content: instructions },
        { role: 'user', content: prompt },
      ],
      { temperature: 0, maxTokens: 400 },
    );
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  };
}
