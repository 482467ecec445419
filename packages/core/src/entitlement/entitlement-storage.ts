import { z } from 'zod'
import type { KeyValueStorage, Services } from '../services'
import { entitlementRecordSchema, type EntitlementRecord } from './entitlement-record'

const STORAGE_KEY = 'entitlement'
const FORMAT_VERSION = 1

const storedRecordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  record: entitlementRecordSchema,
})

/**
 * Resolves to null when no readable record is stored. An unreadable value is first moved to a key
 * of its own, so that the next save cannot destroy it.
 */
export async function loadEntitlementRecord({
  storage,
  createId,
}: Pick<Services, 'storage' | 'createId'>): Promise<EntitlementRecord | null> {
  const json = await storage.getItem(STORAGE_KEY)
  if (json === null) return null
  try {
    return storedRecordSchema.parse(JSON.parse(json)).record
  } catch {
    await storage.setItem(`${STORAGE_KEY}.unreadable.${createId()}`, json)
    await storage.removeItem(STORAGE_KEY)
    return null
  }
}

export function saveEntitlementRecord(
  storage: KeyValueStorage,
  record: EntitlementRecord,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, record }))
}
