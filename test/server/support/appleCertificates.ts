import { generateKeyPairSync, X509Certificate } from 'node:crypto';

import { importPKCS8, SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';

const CA_EXTENSION = { extname: 'basicConstraints', cA: true, critical: true };
const ASN1_NULL = '0500';
/** The marker extensions that Apple's verifier requires. */
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: ASN1_NULL };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: ASN1_NULL };

/** P-256, as PEM. */
export function generateSigningKeys() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(name: string, extensions: object[], issuer?: { name: string; privateKey: string }) {
  const { publicKey, privateKey } = generateSigningKeys();
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** A certificate chain shaped like the App Store's, and a function that signs a payload with it. */
export function createCertificateChain() {
  const root = issueCertificate('Test Root', [CA_EXTENSION]);
  const intermediate = issueCertificate('Test Intermediate', [CA_EXTENSION, INTERMEDIATE_EXTENSION], root);
  const leaf = issueCertificate('Test Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: async (payload: Record<string, unknown>) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(await importPKCS8(leaf.privateKey, 'ES256')),
  };
}
