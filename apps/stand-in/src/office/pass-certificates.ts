import { generateKeyPair } from 'node:crypto';
import { promisify } from 'node:util';
import { md, pki } from 'node-forge';

const UID = '0.9.2342.19200300.100.1.1';
const AUTHORITY = [{ shortName: 'CN', value: 'Sample pass authority' }];
const SIGNER = [
  { type: UID, value: 'pass.example.rail-ticket-departures' },
  { shortName: 'CN', value: 'Sample pass signer' },
  { shortName: 'OU', value: 'SAMPLE0000' },
];

type PassCertificates = Record<'PASS_CERTIFICATE' | 'PASS_KEY' | 'PASS_INTERMEDIATE', string>;

async function newKey(): Promise<pki.rsa.PrivateKey> {
  const { privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  return pki.privateKeyFromPem(privateKey.export({ type: 'pkcs1', format: 'pem' }).toString());
}

/** A certificate chain of the stand-in's own. Its passes verify, but no phone trusts them. */
export async function createPassCertificates(): Promise<PassCertificates> {
  const [authorityKey, signerKey] = await Promise.all([newKey(), newKey()]);
  const certify = (subject: pki.CertificateField[], key: pki.rsa.PrivateKey): string => {
    const certificate = pki.createCertificate();
    const isAuthority = key === authorityKey;
    certificate.publicKey = pki.setRsaPublicKey(key.n, key.e);
    certificate.serialNumber = isAuthority ? '01' : '02';
    // Wide enough for any time that the clock may be set to.
    certificate.validity = { notBefore: new Date('2000-01-01'), notAfter: new Date('2100-01-01') };
    certificate.setSubject(subject);
    certificate.setIssuer(AUTHORITY);
    certificate.setExtensions([{ name: 'basicConstraints', cA: isAuthority }]);
    certificate.sign(authorityKey, md.sha256.create());
    return pki.certificateToPem(certificate);
  };
  return {
    PASS_CERTIFICATE: certify(SIGNER, signerKey),
    PASS_KEY: pki.privateKeyToPem(signerKey),
    PASS_INTERMEDIATE: certify(AUTHORITY, authorityKey),
  };
}
