import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import stringify from 'fast-json-stable-stringify';

const FINGERPRINT_DIGITS = 32;

/** JSON with sorted keys and no spaces, so that equal values give equal bytes on every device. */
export function encodeCanonical(value: unknown): Uint8Array {
  return utf8ToBytes(stringify(value));
}

export function hashCanonical(value: unknown): string {
  return bytesToHex(sha256(encodeCanonical(value)));
}

/** A public key's SHA-256, cut to 128 bits and grouped so that it can be read out over a radio. */
export function formatFingerprint(publicKeyHex: string): string {
  const digits = bytesToHex(sha256(hexToBytes(publicKeyHex))).slice(0, FINGERPRINT_DIGITS);
  return digits.toUpperCase().replace(/(.{4})(?!$)/g, '$1-');
}

/** Null when the text is not a fingerprint. Case, spaces, colons and hyphens do not matter. */
export function parseFingerprint(text: string): string | null {
  const digits = text.replace(/[\s:-]/g, '').toUpperCase();
  return digits.length === FINGERPRINT_DIGITS && /^[0-9A-F]+$/.test(digits) ? digits : null;
}
