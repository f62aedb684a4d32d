import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as yup from 'yup';

export const PIN_TRIES = 5;

export const pinSchema = yup
  .string()
  .required('Enter the PIN.')
  .matches(/^\d{4,8}$/, 'A PIN has 4 to 8 digits.');

/**
 * No hash protects so short a secret from someone who can read the storage. The keychain and the limit on
 * tries do that; the hash only keeps the digits, which people reuse, from being stored as they are.
 */
export interface PinLock {
  salt: string;
  hash: string;
  triesLeft: number;
}

function hashPin(pin: string, salt: string): string {
  return bytesToHex(hmac(sha256, utf8ToBytes(salt), utf8ToBytes(pin)));
}

export function createPinLock(pin: string, salt: string): PinLock {
  return { salt, hash: hashPin(pin, salt), triesLeft: PIN_TRIES };
}

/** Store the returned lock before acting on the answer, so that a restart wins no extra tries. */
export function tryPin(lock: PinLock, pin: string): { opened: boolean; lock: PinLock } {
  const opened = lock.triesLeft > 0 && hashPin(pin, lock.salt) === lock.hash;
  return { opened, lock: { ...lock, triesLeft: opened ? PIN_TRIES : Math.max(0, lock.triesLeft - 1) } };
}

export function describeWrongPin({ triesLeft }: PinLock): string {
  if (triesLeft === 0) return 'Too many wrong PINs. Sign in with your password; your work is kept.';
  return `That PIN is wrong. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`;
}
