import { generateKeyPairSync } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { expect, test } from 'vitest'
import { createTemporaryDirectory } from '../../../test/support/temporary-directory'
import { createAppleChain } from '../test/apple-receipts'
import { APPLICATION_ID, exportPublicKey, GOOGLE_KEYS } from '../test/google-receipts'
import { loadServerConfig } from './config'

const VALID_ENV = {
  DATABASE_URL: 'postgres://localhost/subweld',
  APPLICATION_ID,
  GOOGLE_PLAY_PUBLIC_KEY: exportPublicKey(GOOGLE_KEYS.publicKey),
}

test('defaults to the production environment and no trusted proxy', () => {
  expect(loadServerConfig(VALID_ENV)).toMatchObject({
    environment: 'production',
    trustedProxies: undefined,
  })
})

test('reads the Apple root certificate from a DER file', async () => {
  const { rootCertificate } = await createAppleChain()
  const filePath = path.join(createTemporaryDirectory(), 'root.cer')
  fs.writeFileSync(filePath, rootCertificate.raw)

  const config = loadServerConfig({ ...VALID_ENV, APPLE_ROOT_CERTIFICATE_PATH: filePath })

  expect(config.appleRootCertificate.fingerprint256).toBe(rootCertificate.fingerprint256)
})

test('accepts proxy addresses and ranges', () => {
  const TRUSTED_PROXIES = '192.0.2.1, 10.0.0.0/8,::1'

  expect(loadServerConfig({ ...VALID_ENV, TRUSTED_PROXIES }).trustedProxies).toBe(TRUSTED_PROXIES)
})

test('rejects a Google Play key that is not RSA', () => {
  const GOOGLE_PLAY_PUBLIC_KEY = exportPublicKey(generateKeyPairSync('ed25519').publicKey)

  expect(() => loadServerConfig({ ...VALID_ENV, GOOGLE_PLAY_PUBLIC_KEY })).toThrow('RSA')
})

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://localhost/subweld'],
  ['APPLICATION_ID', ''],
  ['PORT', 'http'],
  ['STORE_ENVIRONMENT', 'staging'],
  ['TRUSTED_PROXIES', 'proxy.example'],
  ['GOOGLE_PLAY_PUBLIC_KEY', ''],
  ['GOOGLE_PLAY_PUBLIC_KEY', 'not a key'],
  ['APPLE_ROOT_CERTIFICATE_PATH', 'missing.cer'],
])('names %s when its value is %j', (name, value) => {
  expect(() => loadServerConfig({ ...VALID_ENV, [name]: value })).toThrow(name)
})
