import type { Services } from '@subweld/core/services'
import { createStores, initializeStores, type Stores } from './create-stores'

export interface AppSession {
  services: Services
  stores: Stores
  /** Loads the stores once. After a failure, the next call tries again. */
  initialize(): Promise<void>
}

const sessions = new WeakMap<Services, AppSession>()

function createAppSession(services: Services): AppSession {
  const stores = createStores(services)
  let initialization: Promise<void> | null = null
  return {
    services,
    stores,
    initialize() {
      initialization ??= initializeStores(stores).catch((error: unknown) => {
        initialization = null
        throw error
      })
      return initialization
    },
  }
}

/**
 * Returns the one session of `services`. Android can unmount and remount the React tree while a job
 * runs in the same JavaScript runtime, and a second queue would report that job as interrupted.
 */
export function getAppSession(services: Services): AppSession {
  const session = sessions.get(services) ?? createAppSession(services)
  sessions.set(services, session)
  return session
}
