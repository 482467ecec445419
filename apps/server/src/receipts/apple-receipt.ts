import 'reflect-metadata'
import { X509Certificate } from 'node:crypto'
import * as x509 from '@peculiar/x509'
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose'
import { z } from 'zod'
import { ReceiptRefusedError, type SignedPurchase } from './receipt-trust'

// Apple's root also certifies developers' keys. These extensions mark the App Store's own chain.
const APP_STORE_LEAF_OID = '1.2.840.113635.100.6.11.1'
const APP_STORE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'

const certificateSchema = z
  .base64()
  .transform((der) => new X509Certificate(Buffer.from(der, 'base64')))

/** Leaf, intermediate and root. The sender's root is ignored in favour of the configured one. */
const chainSchema = z.tuple([certificateSchema, certificateSchema, z.string()])

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
})

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey)
}

function isValidAt(certificate: X509Certificate, timeMs: number): boolean {
  return Date.parse(certificate.validFrom) <= timeMs && timeMs <= Date.parse(certificate.validTo)
}

/** node:crypto does not expose a certificate's extensions. */
function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new x509.X509Certificate(certificate.toString()).getExtension(oid) !== null
}

export async function readAppleReceipt(
  signedTransaction: string,
  root: X509Certificate,
): Promise<SignedPurchase> {
  const [leaf, intermediate] = chainSchema.parse(decodeProtectedHeader(signedTransaction).x5c)
  const transaction = transactionSchema.parse(decodeJwt(signedTransaction))

  // A device keeps a transaction for longer than its leaf certificate is valid, so validity is
  // checked at the signing date.
  const isChainTrusted =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, APP_STORE_INTERMEDIATE_OID) &&
    hasExtension(leaf, APP_STORE_LEAF_OID) &&
    [leaf, intermediate, root].every((certificate) =>
      isValidAt(certificate, transaction.signedDate),
    )
  if (!isChainTrusted) throw new ReceiptRefusedError('untrusted_chain')

  await compactVerify(signedTransaction, leaf.publicKey, { algorithms: ['ES256'] }).catch(() => {
    throw new ReceiptRefusedError('invalid_signature')
  })

  return {
    orderNo: transaction.originalTransactionId,
    applicationId: transaction.bundleId,
    productId: transaction.productId,
    isPurchased: transaction.revocationDate === undefined,
    environment: transaction.environment.toLowerCase(),
  }
}
