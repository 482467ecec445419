import type { JobQueue } from '@subweld/core/jobs'
import {
  MAX_CLIP_COUNT,
  selectAudioTrack,
  suggestFrameSize,
  type FrameSize,
  type MediaInput,
} from '@subweld/core/media'
import type { Services, VideoSource } from '@subweld/core/services'
import { createStore } from 'zustand/vanilla'
import { pickVideos, type VideoPickResult } from './pick-videos'

interface MergeDraft {
  /** Becomes the job's id. */
  id: string
  clips: readonly MediaInput[]
  /** Replaces the first clip's size as the frame of the output. */
  frameSize: FrameSize | null
  isPicking: boolean
  lastPickResult: VideoPickResult | null
}

interface MergeDraftState extends MergeDraft {
  addClips(source: VideoSource): Promise<void>
  removeClip(clipId: string): void
  moveClip(fromIndex: number, toIndex: number): void
  /** Oldest first. Clips with no recording date keep their order, after the others. */
  sortClipsByDate(): void
  setFrameSize(frameSize: FrameSize | null): void
  setAudioStreamIndex(clipId: string, audioStreamIndex: number): void
  reset(): void
}

/** The merge job that the user is setting up. It is not stored. */
export function createMergeDraftStore(
  services: Services,
  { releaseInputs }: Pick<JobQueue, 'releaseInputs'>,
) {
  const createEmptyDraft = (): MergeDraft => ({
    id: services.createId(),
    clips: [],
    frameSize: null,
    isPicking: false,
    lastPickResult: null,
  })

  return createStore<MergeDraftState>()((set, get) => {
    function setClips(clips: readonly MediaInput[]) {
      set({
        clips: clips.map((clip, order) => ({ ...clip, order })),
        // An accepted suggestion follows the clips, and lapses when there is none.
        frameSize: get().frameSize && suggestFrameSize(clips),
      })
    }

    return {
      ...createEmptyDraft(),

      async addClips(source) {
        const { id, clips } = get()
        set({ isPicking: true, lastPickResult: null })
        const isDraftDiscarded = () => get().id !== id
        const result = await pickVideos(services, {
          source,
          maxCount: MAX_CLIP_COUNT - clips.length,
          releaseInputs,
          onVideoReady(video) {
            if (isDraftDiscarded()) void releaseInputs([video])
            else setClips([...get().clips, video])
          },
        })
        if (!isDraftDiscarded()) set({ isPicking: false, lastPickResult: result })
      },

      removeClip(clipId) {
        const { clips } = get()
        setClips(clips.filter((clip) => clip.id !== clipId))
        set({ lastPickResult: null })
        void releaseInputs(clips.filter((clip) => clip.id === clipId))
      },

      moveClip(fromIndex, toIndex) {
        const clips = [...get().clips]
        clips.splice(toIndex, 0, ...clips.splice(fromIndex, 1))
        setClips(clips)
      },

      sortClipsByDate: () =>
        setClips([...get().clips].sort((a, b) => getRecordedTime(a) - getRecordedTime(b))),

      setFrameSize: (frameSize) => set({ frameSize }),

      setAudioStreamIndex: (clipId, audioStreamIndex) =>
        setClips(
          get().clips.map((clip) =>
            clip.id === clipId ? selectAudioTrack(clip, audioStreamIndex) : clip,
          ),
        ),

      reset() {
        const { clips } = get()
        set(createEmptyDraft())
        void releaseInputs(clips)
      },
    }
  })
}

function getRecordedTime(clip: MediaInput): number {
  return clip.recordedAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(clip.recordedAt)
}
