import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { HttpError } from '../../errors';

let decoyHash: Promise<string> | undefined;

// Keyboards differ in how they compose accented letters, and the same password must work on each.
const normalize = (password: string): string => password.normalize('NFKC');

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalize(password));
}

/** Without a hash it does the same work, so that the time taken does not tell which accounts exist. */
export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  return verify(passwordHash ?? (await (decoyHash ??= hash(randomUUID()))), normalize(password));
}

export async function refuseCommonPassword(password: string): Promise<void> {
  // Unpacking the list takes a moment, and most runs of the command never need it.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const isOneCharacter = new Set(password).size === 1;
  if (isOneCharacter || dictionary['passwords-common'].includes(password.toLowerCase())) {
    const message = 'That password is among the first that anyone would guess. Try a few unrelated words.';
    throw new HttpError(400, 'commonPassword', message);
  }
}
