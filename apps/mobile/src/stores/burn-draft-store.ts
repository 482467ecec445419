import { getUserMessage } from '@subweld/core/errors'
import type { Font } from '@subweld/core/fonts'
import type { JobQueue } from '@subweld/core/jobs'
import { selectAudioTrack, type MediaInput } from '@subweld/core/media'
import type { Services, VideoSource } from '@subweld/core/services'
import type { SubtitleStyle } from '@subweld/core/subtitle-rendering'
import {
  changeEncoding,
  findTimelineStartHours,
  fixAllProblems,
  loadSubtitle,
  removeCorrection,
  replaceLines,
  reviseSubtitle,
  subtractHours,
  type LineReplacement,
  type SubtitleCorrection,
  type SubtitleDocument,
  type SubtitleProblem,
  type ValidationOptions,
} from '@subweld/core/subtitles'
import { createStore } from 'zustand/vanilla'
import { addFontProblems } from './add-font-problems'
import { pickVideos, type RejectedFile, type VideoPickResult } from './pick-videos'

interface BurnDraft {
  /** Becomes the job's id. */
  id: string
  video: MediaInput | null
  isPickingVideo: boolean
  lastVideoPickResult: VideoPickResult | null
  /** Validated against `video`, `offsetMs` and the fonts, unless `validationProgress` is set. */
  document: SubtitleDocument | null
  /** The last picked subtitle file, if it could not be read. */
  rejectedSubtitle: RejectedFile | null
  /** From 0 to 1 while the subtitles are being validated, else null. */
  validationProgress: number | null
  offsetMs: number
  /** Null for the default style. */
  style: SubtitleStyle | null
}

interface BurnDraftState extends BurnDraft {
  pickVideo(source: VideoSource): Promise<void>
  pickSubtitle(): Promise<void>
  fixProblem(problem: SubtitleProblem): Promise<void>
  fixAllProblems(): Promise<void>
  /** Keeps the edit unless `findError` returns a problem of the result; resolves to that problem. */
  editLines(
    replacements: readonly LineReplacement[],
    findError?: (result: SubtitleDocument) => SubtitleProblem | undefined,
  ): Promise<SubtitleProblem | undefined>
  /** Moves cues that start at an editor's 01:00:00 or 10:00:00 into the video. */
  subtractTimelineStart(): Promise<void>
  undoCorrection(correction: SubtitleCorrection): Promise<void>
  undoAllCorrections(): Promise<void>
  setEncoding(encoding: string): Promise<void>
  setOffset(offsetMs: number): Promise<void>
  /** Sets the imported fonts that the subtitles are checked against. */
  setImportedFonts(importedFonts: readonly Font[]): Promise<void>
  setStyle(style: SubtitleStyle | null): void
  setAudioStreamIndex(audioStreamIndex: number): void
  reset(): void
}

type Revision = (
  document: SubtitleDocument,
  options: ValidationOptions,
) => Promise<SubtitleDocument>

/** The burn job that the user is setting up. It is not stored. */
export function createBurnDraftStore(
  services: Services,
  { releaseInputs }: Pick<JobQueue, 'releaseInputs'>,
) {
  const createEmptyDraft = (): BurnDraft => ({
    id: services.createId(),
    video: null,
    isPickingVideo: false,
    lastVideoPickResult: null,
    document: null,
    rejectedSubtitle: null,
    validationProgress: null,
    offsetMs: 0,
    style: null,
  })
  /** Aborted when the draft is discarded. */
  let abortController = new AbortController()
  let importedFonts: readonly Font[] = []
  let lastValidation: Promise<unknown> = Promise.resolve()

  return createStore<BurnDraftState>()((set, get) => {
    /** Runs validations one at a time, so that each starts from the result of the one before. */
    async function queueValidation(
      validate: (options: ValidationOptions) => Promise<Partial<BurnDraft>>,
    ) {
      const { signal } = abortController
      const update = (changes: Partial<BurnDraft>) => !signal.aborted && set(changes)
      const validation = lastValidation.then(async () => {
        if (signal.aborted) return
        const { video, offsetMs } = get()
        const onProgress = (validationProgress: number) => update({ validationProgress })
        const options = { videoDurationMs: video?.durationMs, offsetMs, signal, onProgress }
        const changes = await validate(options)
        if (changes.document && video) {
          const fontSources = { document: changes.document, video, importedFonts }
          changes.document = await addFontProblems(services, { ...fontSources, signal })
        }
        update(changes)
      })
      const settledValidation = validation.catch(() => undefined)
      lastValidation = settledValidation
      set({ validationProgress: get().validationProgress ?? 0 })
      try {
        await validation
      } catch (error) {
        if (!signal.aborted) throw error
      } finally {
        if (lastValidation === settledValidation) update({ validationProgress: null })
      }
    }

    function reviseDocument(revise: Revision) {
      return queueValidation(async (options) => {
        const { document } = get()
        const result = document && (await revise(document, options))
        return result === document ? {} : { document: result }
      })
    }

    const revalidateDocument = () =>
      reviseDocument((document, options) => reviseSubtitle(document, document.edits, options))

    return {
      ...createEmptyDraft(),

      async pickVideo(source) {
        const { signal } = abortController
        set({ isPickingVideo: true, lastVideoPickResult: null })
        const result = await pickVideos(services, { source, maxCount: 1, releaseInputs })
        const videos = result.status === 'picked' ? result.videos : []
        if (signal.aborted) return releaseInputs(videos)

        const previousVideo = get().video
        const [video] = videos
        set({ video: video ?? previousVideo, isPickingVideo: false, lastVideoPickResult: result })
        if (!video) return
        await revalidateDocument()
        if (previousVideo) await releaseInputs([previousVideo])
      },

      async pickSubtitle() {
        const { signal } = abortController
        let name = 'that file'
        try {
          const file = await services.filePicker.pickSubtitle()
          if (!file || signal.aborted) return
          name = file.name
          await queueValidation(async (options) => ({
            // The shift belonged to the previous file.
            document: await loadSubtitle(services, file, { ...options, offsetMs: 0 }),
            offsetMs: 0,
            rejectedSubtitle: null,
          }))
        } catch (error) {
          const message = getUserMessage(error, 'It couldn’t be opened. Try picking it again.')
          if (!signal.aborted) set({ rejectedSubtitle: { name, message } })
        }
      },

      fixProblem: (problem) =>
        reviseDocument((document, options) => {
          // An earlier validation in the queue may have replaced the problem object.
          const currentProblem = document.problems.find(
            ({ lineNumber, code }) => lineNumber === problem.lineNumber && code === problem.code,
          )
          const fix = (currentProblem && document.fixes.get(currentProblem)) ?? []
          return replaceLines(document, fix, options)
        }),

      fixAllProblems: () => reviseDocument(fixAllProblems),

      async editLines(replacements, findError) {
        let error: SubtitleProblem | undefined
        await reviseDocument(async (document, options) => {
          const result = await replaceLines(document, replacements, options)
          error = findError?.(result)
          return error ? document : result
        })
        return error
      },

      subtractTimelineStart: () =>
        reviseDocument(async (document, options) => {
          // An earlier validation in the queue may have moved the cues already.
          const hours = findTimelineStartHours(document.cues, options)
          return hours === null ? document : subtractHours(document, hours, options)
        }),

      undoCorrection: (correction) =>
        reviseDocument((document, options) =>
          reviseSubtitle(document, removeCorrection(document, correction), options),
        ),

      undoAllCorrections: () =>
        reviseDocument((document, options) => reviseSubtitle(document, new Map(), options)),

      setEncoding: (encoding) =>
        reviseDocument((document, options) => changeEncoding(document, encoding, options)),

      setOffset(offsetMs) {
        set({ offsetMs })
        return revalidateDocument()
      },

      async setImportedFonts(fonts) {
        importedFonts = fonts
        if (get().document) await revalidateDocument()
      },

      setStyle: (style) => set({ style }),

      setAudioStreamIndex(audioStreamIndex) {
        const { video } = get()
        if (!video) return
        set({ video: selectAudioTrack(video, audioStreamIndex) })
        // The video's duration follows its audio track.
        void revalidateDocument()
      },

      reset() {
        const { video } = get()
        abortController.abort()
        abortController = new AbortController()
        set(createEmptyDraft())
        if (video) void releaseInputs([video])
      },
    }
  })
}
