import { createStore } from 'zustand/vanilla'

interface OutputDraft {
  /** Absent until the user types a name. */
  name?: string
  forcesReencode?: boolean
}

interface OutputDraftState {
  draftsByJobId: Record<string, OutputDraft>
  update(jobId: string, changes: OutputDraft): void
}

/** Keeps the Output settings of one job while the user steps back through its flow. */
export function createOutputDraftStore() {
  return createStore<OutputDraftState>()((set) => ({
    draftsByJobId: {},
    update: (jobId, changes) =>
      set(({ draftsByJobId }) => ({
        draftsByJobId: { ...draftsByJobId, [jobId]: { ...draftsByJobId[jobId], ...changes } },
      })),
  }))
}
