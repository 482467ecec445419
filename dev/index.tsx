import '@expo/metro-runtime'
// Takes the token out of the URL before expo-router reads it.
import './preview/host-address'
import './preview/preview.css'
import { registerRootComponent } from 'expo'
import { createStore } from 'zustand'
import { ConnectedApp, type HostConnectionStatus } from './preview/ConnectedApp'
import { reportFontScale } from './preview/font-scale'
import { connectToHost } from './preview/host-client'
import { createPreviewServices } from './preview/services/preview-services'
import { PhoneShell } from './preview/shell/PhoneShell'

/** A narrower window is taken for a phone, and shows the app without a frame. */
const MIN_SHELL_WIDTH = 720

if (window.self === window.top && window.innerWidth >= MIN_SHELL_WIDTH) {
  registerRootComponent(PhoneShell)
} else {
  // Connects outside React, because Fast Refresh would run an effect again.
  const connection = createStore<HostConnectionStatus>(() => ({}))
  void connectToHost((disconnectionMessage) => connection.setState({ disconnectionMessage }))
    .then(createPreviewServices)
    .then((services) => connection.setState({ services }))
  reportFontScale()
  registerRootComponent(() => <ConnectedApp connection={connection} />)
}
