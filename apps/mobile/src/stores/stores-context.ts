import type { Services } from '@subweld/core/services'
import { createContext, use } from 'react'
import type { AppSession } from './app-session'
import type { Stores } from './create-stores'

export const StoresContext = createContext<AppSession | null>(null)

function useStoresContext() {
  const context = use(StoresContext)
  if (!context) throw new Error('useServices and useStores must be called inside <AppProviders>.')
  return context
}

export function useServices(): Services {
  return useStoresContext().services
}

export function useStores(): Stores {
  return useStoresContext().stores
}
