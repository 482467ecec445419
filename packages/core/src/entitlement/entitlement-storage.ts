import type { KeyValueStorage } from '../services'
import { createStoredRecord, type StoredRecord } from '../storage'
import { entitlementRecordSchema, type EntitlementRecord } from './entitlement-record'

export function createEntitlementStorage(
  storage: KeyValueStorage,
): StoredRecord<EntitlementRecord> {
  return createStoredRecord(storage, {
    key: 'subweld:entitlement',
    version: 1,
    schema: entitlementRecordSchema,
  })
}
