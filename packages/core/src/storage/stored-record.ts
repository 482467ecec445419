import { z } from 'zod'
import type { KeyValueStorage } from '../services'

export interface StoredRecord<Value> {
  /** Resolves to null when nothing is stored, or when the stored text cannot be read. */
  load(): Promise<Value | null>
  save(value: Value): Promise<void>
}

interface StoredRecordOptions<Value> {
  key: string
  version: number
  schema: z.ZodType<Value>
}

/** Returns the value in `text`, or null when it is corrupt or has another format version. */
export function parseRecord<Value>(
  text: string,
  { version, schema }: Omit<StoredRecordOptions<Value>, 'key'>,
): Value | null {
  try {
    const envelope = z.object({ version: z.literal(version), value: z.unknown() })
    return schema.parse(envelope.parse(JSON.parse(text)).value)
  } catch {
    return null
  }
}

export function serializeRecord(value: unknown, version: number): string {
  return JSON.stringify({ version, value })
}

/**
 * One versioned value under `key`. `load` copies unreadable text to `KEY:unreadable`, so that a
 * later `save` does not destroy it.
 */
export function createStoredRecord<Value>(
  storage: KeyValueStorage,
  options: StoredRecordOptions<Value>,
): StoredRecord<Value> {
  return {
    async load() {
      const text = await storage.getItem(options.key)
      if (text === null) return null
      const value = parseRecord(text, options)
      if (value === null) await storage.setItem(`${options.key}:unreadable`, text)
      return value
    },
    save: (value) => storage.setItem(options.key, serializeRecord(value, options.version)),
  }
}
