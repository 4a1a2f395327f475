import { createPrivateKey, X509Certificate } from 'node:crypto';
import type { Settings } from '../../common/settings/settings';

/** Who signs passes. Both identifiers come from the certificate, so they cannot disagree with it. */
export interface PassIdentity {
  passTypeIdentifier: string;
  teamIdentifier: string;
  certificates: { signerCert: string; signerKey: string; wwdr: string };
  validUntil: number;
  issuerName: string;
  contact: string;
}

function parseSetting<T>(name: string, parse: () => T): T {
  try {
    return parse();
  } catch {
    throw new Error(`${name} is missing, is not PEM text, or has another passphrase.`);
  }
}

function subjectPart(certificate: X509Certificate, name: string): string {
  const value = new RegExp(`^${name}=(.+)$`, 'm').exec(certificate.subject)?.[1];
  if (!value) throw new Error(`PASS_CERTIFICATE is not a pass certificate: it has no ${name}.`);
  return value;
}

/** Throws, naming the setting at fault, for anything that would make Wallet refuse a pass. */
export function readPassIdentity(settings: Settings, now: number): PassIdentity {
  const { PASS_CERTIFICATE = '', PASS_INTERMEDIATE = '', PASS_KEY = '' } = settings;
  const signer = parseSetting('PASS_CERTIFICATE', () => new X509Certificate(PASS_CERTIFICATE));
  const issuer = parseSetting('PASS_INTERMEDIATE', () => new X509Certificate(PASS_INTERMEDIATE));
  const key = parseSetting('PASS_KEY', () =>
    createPrivateKey({ key: PASS_KEY, passphrase: settings.PASS_KEY_PASSPHRASE ?? '' }),
  );
  if (key.asymmetricKeyType !== 'rsa' || !signer.checkPrivateKey(key)) {
    throw new Error('PASS_KEY is not the RSA key of PASS_CERTIFICATE.');
  }
  if (!signer.checkIssued(issuer) || !signer.verify(issuer.publicKey)) {
    throw new Error('PASS_INTERMEDIATE did not issue PASS_CERTIFICATE.');
  }
  const chain = { PASS_CERTIFICATE: signer, PASS_INTERMEDIATE: issuer };
  for (const [name, { validFrom, validTo }] of Object.entries(chain)) {
    if (now < Date.parse(validFrom) || now >= Date.parse(validTo)) {
      throw new Error(`${name} is valid only from ${validFrom} to ${validTo}.`);
    }
  }
  const contact = settings.PASS_CONTACT ?? settings.MAIL_FROM;
  if (!contact)
    throw new Error('PASS_CONTACT is missing. A pass must say how to reach its issuer.');
  return {
    issuerName: settings.PASS_ISSUER,
    contact,
    passTypeIdentifier: subjectPart(signer, 'UID'),
    teamIdentifier: subjectPart(signer, 'OU'),
    certificates: {
      signerCert: signer.toString(),
      signerKey: key.export({ type: 'pkcs8', format: 'pem' }).toString(),
      wwdr: issuer.toString(),
    },
    validUntil: Math.min(Date.parse(signer.validTo), Date.parse(issuer.validTo)),
  };
}
