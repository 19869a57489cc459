import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Not crypto.randomUUID, which browsers withhold from pages without HTTPS.
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
