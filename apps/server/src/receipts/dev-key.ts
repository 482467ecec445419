import { createHash } from 'node:crypto'
import type { ReceiptTrust } from './receipt-trust'

/** SHA-256 of the dev public key in DER. Anyone can sign with it: its private key is in `dev/`. */
const DEV_KEY_FINGERPRINT = '60861ba0c78a33840dbefe11129a6bef15c182ffa2ac015c7108f1034ac05071'

export function assertNoDevKeyInProduction({ environment, googlePublicKey }: ReceiptTrust): void {
  if (environment !== 'production' || !googlePublicKey) return
  const der = googlePublicKey.export({ format: 'der', type: 'spki' })
  if (createHash('sha256').update(der).digest('hex') === DEV_KEY_FINGERPRINT) {
    throw new Error(
      'GOOGLE_PLAY_PUBLIC_KEY is the dev key, which a production server never trusts.',
    )
  }
}
