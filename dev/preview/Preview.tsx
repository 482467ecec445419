import './preview.css'
import type { Services } from '@subweld/core/services'
import { useEffect, useState } from 'react'
import { Root } from '@/Root'
import { connectToHost } from './host-client'
import { createPreviewServices } from './services/preview-services'
import { PhoneShell } from './shell/PhoneShell'

/** A narrower window is taken for a phone, and shows the app without a frame. */
const MIN_SHELL_WIDTH = 720

const showsShell = window.self === window.top && window.innerWidth >= MIN_SHELL_WIDTH

export function Preview() {
  return showsShell ? <PhoneShell /> : <ConnectedApp />
}

function ConnectedApp() {
  const [services, setServices] = useState<Services | null>(null)
  const [disconnectionMessage, setDisconnectionMessage] = useState<string | null>(null)

  useEffect(() => {
    void connectToHost(setDisconnectionMessage).then(createPreviewServices).then(setServices)
  }, [])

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
