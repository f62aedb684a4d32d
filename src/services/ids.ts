import { randomUUID } from 'expo-crypto';
import { toTimeOrderedId } from '@domain/ids';

export function createId(): string {
  return toTimeOrderedId(randomUUID(), Date.now());
}
