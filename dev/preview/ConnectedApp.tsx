import type { Services } from '@subweld/core/services'
import { useStore, type StoreApi } from 'zustand'
import { Root } from '@/Root'

export interface HostConnectionStatus {
  services?: Services
  disconnectionMessage?: string
}

export function ConnectedApp({ connection }: { connection: StoreApi<HostConnectionStatus> }) {
  const { services, disconnectionMessage } = useStore(connection)
  if (disconnectionMessage) {
    return (
      <div className="preview disconnected" role="alert">
        <h1>The preview is disconnected</h1>
        <p>{disconnectionMessage}</p>
      </div>
    )
  }
  return services && <Root services={services} />
}
