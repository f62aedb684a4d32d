import { createPrivateKey, createPublicKey, generateKeyPairSync, sign, verify } from 'node:crypto';
import type { Context } from '../../context';
import { loadSecret } from '../secrets';

export interface SealKey {
  /** The raw Ed25519 public key, in hexadecimal. */
  publicKey: string;
  sign(message: Uint8Array): string;
}

/** Made on first use and kept in the database, so that every node and every backup has the same one. */
export async function loadSealKey(ctx: Context): Promise<SealKey> {
  const privateKey = createPrivateKey(await loadSecret(ctx, 'sealKey', generatePem));
  const { x = '' } = createPublicKey(privateKey).export({ format: 'jwk' });
  return {
    publicKey: Buffer.from(x, 'base64url').toString('hex'),
    sign: (message) => sign(null, message, privateKey).toString('hex'),
  };
}

export function checkSeal(message: Uint8Array, signature: string, publicKey: string): boolean {
  const key = { kty: 'OKP', crv: 'Ed25519', x: Buffer.from(publicKey, 'hex').toString('base64url') };
  return verify(null, message, { key, format: 'jwk' }, Buffer.from(signature, 'hex'));
}

function generatePem(): string {
  return generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}
