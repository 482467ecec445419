export * from './cue-lines'
export * from './cue-text'
export * from './encoding-choices'
export {
  createReplacements,
  listCorrections,
  removeCorrection,
  serializeSubtitle,
  type SubtitleCorrection,
} from './line-edits'
export * from './load-subtitle'
export { createScheduler } from './scheduler'
export * from './subtitle-document'
export * from './subtitle-problem'
export { findTimelineStartHours, hasVisibleCue, isInsideVideo, isVisibleCue } from './video-range'
