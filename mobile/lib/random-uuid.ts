import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// expo-crypto's own randomUUID is missing on a plain-HTTP page, such as the demo on a home network.
export function randomUUID(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
