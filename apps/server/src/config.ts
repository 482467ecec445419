import { createPublicKey, X509Certificate, type KeyObject } from 'node:crypto'
import fs from 'node:fs'
import { z } from 'zod'
import type { ReceiptTrust } from './receipts/receipt-trust'

export interface ServerConfig extends ReceiptTrust {
  databaseUrl: string
  host: string
  port: number
  logLevel: string
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string
}

/** A setting whose text is converted by `parse`, which throws when the text is invalid. */
function createParsedSetting<Value>(parse: (text: string) => Value, message: string) {
  return z.string().transform((text, context) => {
    try {
      return parse(text)
    } catch {
      context.addIssue(message)
      return z.NEVER
    }
  })
}

function parseBase64PublicKey(text: string): KeyObject {
  return createPublicKey({ key: Buffer.from(text, 'base64'), format: 'der', type: 'spki' })
}

function isAddressList(text: string): boolean {
  const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  return text.split(',').every((address) => addressSchema.safeParse(address.trim()).success)
}

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string('Required').regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  STORE_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
})

const serverSettingsSchema = databaseSettingsSchema
  .extend({
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    TRUSTED_PROXIES: z
      .string()
      .refine(isAddressList, 'Expected comma-separated IP addresses or CIDR ranges')
      .optional(),
    APPLICATION_ID: z.string('Required'),
    GOOGLE_PLAY_PUBLIC_KEY: createParsedSetting(
      parseBase64PublicKey,
      'Expected the Base64 public key from Play Console',
    )
      .refine((key) => key.asymmetricKeyType === 'rsa', 'Expected an RSA key')
      .optional(),
    APPLE_ROOT_CERTIFICATE_PATH: createParsedSetting(
      (filePath) => new X509Certificate(fs.readFileSync(filePath)),
      'Expected the path of a DER or PEM certificate',
    ).optional(),
  })
  .refine(
    (settings) => settings.GOOGLE_PLAY_PUBLIC_KEY ?? settings.APPLE_ROOT_CERTIFICATE_PATH,
    'Expected GOOGLE_PLAY_PUBLIC_KEY, APPLE_ROOT_CERTIFICATE_PATH or both',
  )

function parseSettings<Settings>(schema: z.ZodType<Settings>, env: NodeJS.ProcessEnv): Settings {
  const nonEmptyEntries = Object.entries(env).filter(([, value]) => value !== '')
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries))
  if (result.success) return result.data
  throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`)
}

export function loadDatabaseConfig(
  env: NodeJS.ProcessEnv,
): Pick<ServerConfig, 'databaseUrl' | 'environment'> {
  const settings = parseSettings(databaseSettingsSchema, env)
  return { databaseUrl: settings.DATABASE_URL, environment: settings.STORE_ENVIRONMENT }
}

export function loadServerConfig(env: NodeJS.ProcessEnv): ServerConfig {
  const settings = parseSettings(serverSettingsSchema, env)
  return {
    ...loadDatabaseConfig(env),
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES,
    applicationId: settings.APPLICATION_ID,
    googlePublicKey: settings.GOOGLE_PLAY_PUBLIC_KEY,
    appleRootCertificate: settings.APPLE_ROOT_CERTIFICATE_PATH,
  }
}
