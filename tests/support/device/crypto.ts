// Stands in for expo-crypto.
import { randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export function getRandomBytes(count) {
  return new Uint8Array(randomBytes(count));
}
