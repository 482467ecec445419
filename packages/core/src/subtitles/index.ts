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
export * from './subtitle-document'
export * from './subtitle-problem'
export {
  findTimelineStartHours,
  hasVisibleCue,
  isInsideVideo,
  isVisibleCue,
  subtractHours,
} from './video-range'
