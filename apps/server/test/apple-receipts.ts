import 'reflect-metadata'
import { X509Certificate } from 'node:crypto'
import * as x509 from '@peculiar/x509'
import { PREMIUM_PRODUCT_ID } from '@subweld/core/entitlement'
import { SignJWT } from 'jose'
import { APPLICATION_ID } from './google-receipts'

export const TRANSACTION_ID = '2000000123456789'
const SIGNED_DATE = new Date('2025-06-01')
const DER_NULL = new Uint8Array([5, 0])

async function createCertificate({
  name,
  issuer,
  isAuthority,
  markerOid,
  namedCurve,
  notBefore = new Date('2025-01-01'),
  notAfter = new Date('2026-01-01'),
}) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, false, ['sign'])
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    notBefore,
    notAfter,
    extensions: [
      new x509.BasicConstraintsExtension(isAuthority, undefined, true),
      ...(markerOid ? [new x509.Extension(markerOid, false, DER_NULL)] : []),
    ],
  })
  return { certificate, privateKey: keys.privateKey }
}

/** A chain with the App Store's shape. Each key of `overrides` changes one certificate. */
export async function createAppleChain(overrides = {}) {
  const authority = { isAuthority: true, namedCurve: 'P-384' }
  const root = await createCertificate({ ...authority, name: 'Root', ...overrides.root })
  const intermediate = await createCertificate({
    ...authority,
    name: 'Intermediate',
    issuer: root,
    markerOid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  })
  const leaf = await createCertificate({
    name: 'Leaf',
    issuer: intermediate,
    isAuthority: false,
    markerOid: '1.2.840.113635.100.6.11.1',
    namedCurve: 'P-256',
    ...overrides.leaf,
  })
  return {
    rootCertificate: new X509Certificate(root.certificate.toString('pem')),
    x5c: [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64')),
    privateKey: leaf.privateKey,
  }
}

export async function createAppleReceipt({ x5c, privateKey }, overrides = {}) {
  const transaction = {
    originalTransactionId: TRANSACTION_ID,
    bundleId: APPLICATION_ID,
    productId: PREMIUM_PRODUCT_ID,
    environment: 'Production',
    signedDate: SIGNED_DATE.getTime(),
    ...overrides,
  }
  const signedTransaction = await new SignJWT(transaction)
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(privateKey)
  return { store: 'apple', orderNo: null, signedTransaction }
}
