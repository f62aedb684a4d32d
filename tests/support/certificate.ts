import { generateKeyPairSync, sign } from 'node:crypto';

/** A self-signed certificate for 127.0.0.1, in DER by hand because Node can read one but not write one. */
export function createCertificate() {
  const hex = (text) => Buffer.from(text, 'hex');
  const der = (tag, ...parts) => {
    const body = Buffer.concat(parts);
    const length = body.length < 128 ? [body.length] : [0x81, body.length];
    return Buffer.concat([Buffer.from([tag, ...length]), body]);
  };
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const ed25519 = hex('300506032b6570');
  const name = der(0x30, der(0x31, der(0x30, hex('0603550403'), der(0x0c, Buffer.from('rig')))));
  const validity = der(
    0x30,
    der(0x17, Buffer.from('200101000000Z')),
    der(0x17, Buffer.from('491231000000Z')),
  );
  const loopbackName = der(0xa3, der(0x30, der(0x30, hex('0603551d11'), der(0x04, hex('300687047f000001')))));
  const key = publicKey.export({ type: 'spki', format: 'der' });
  const signed = der(0x30, hex('a003020102020101'), ed25519, name, validity, name, key, loopbackName);
  const certificate = der(0x30, signed, ed25519, der(0x03, hex('00'), sign(null, signed, privateKey)));
  return {
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    cert: `-----BEGIN CERTIFICATE-----\n${certificate.toString('base64')}\n-----END CERTIFICATE-----\n`,
  };
}
