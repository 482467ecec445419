export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error'

export interface Device {
  playHaptic(feedback: HapticFeedback): void
  copyText(text: string): Promise<void>
  openSystemSettings(): Promise<void>
  setKeepAwake(isEnabled: boolean): Promise<void>
}
