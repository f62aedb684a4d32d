import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { loadSecret } from '../secrets';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Each well has a key of its own, so a password that is copied to another well's row does not open. */
async function deriveKey(ctx: Context, wellId: string): Promise<Buffer> {
  const secret = ctx.config.feedKey ?? (await loadSecret(ctx, 'feedPasswords'));
  return Buffer.from(hkdfSync('sha256', secret, '', wellId, KEY_BYTES));
}

export async function encryptPassword(ctx: Context, wellId: string, password: string): Promise<string> {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, await deriveKey(ctx, wellId), nonce);
  return Buffer.concat([nonce, cipher.update(password), cipher.final(), cipher.getAuthTag()]).toString(
    'base64',
  );
}

export async function decryptPassword(ctx: Context, wellId: string, encrypted: string): Promise<string> {
  const key = await deriveKey(ctx, wellId);
  const bytes = Buffer.from(encrypted, 'base64');
  try {
    const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES), {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  } catch {
    throw new HttpError(
      409,
      'passwordLost',
      "The feed's password was saved under another key. Enter it again.",
    );
  }
}
