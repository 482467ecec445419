import { AccessDeniedError } from '@subweld/core/services'
import { useState } from 'react'
import { useStores } from '@/stores/stores-context'

type PhotosSaveStatus = 'idle' | 'saving' | 'saved' | 'denied' | 'failed'

/** Tracks a save to the photo library. The caller shows `PhotosDeniedSheet` for `denied`. */
export function usePhotosSave() {
  const { toast } = useStores()
  const [status, setStatus] = useState<PhotosSaveStatus>('idle')

  async function runSave(
    save: () => Promise<void>,
    failureMessage = 'The video couldn’t be saved to Photos. Try Share instead.',
  ): Promise<PhotosSaveStatus> {
    setStatus('saving')
    const outcome = await save().then(
      (): PhotosSaveStatus => {
        toast.getState().showSuccess('Saved to Photos')
        return 'saved'
      },
      (error: unknown): PhotosSaveStatus => {
        if (error instanceof AccessDeniedError) return 'denied'
        toast.getState().showError(error, failureMessage)
        return 'failed'
      },
    )
    setStatus(outcome)
    return outcome
  }

  return { status, runSave, reset: () => setStatus('idle') }
}
