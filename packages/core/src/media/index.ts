export {
  compareClips,
  haveMatchingVideo,
  suggestFrameSize,
  type ClipDifference,
} from './clip-comparison'
export { frameSizeSchema, isSameShape, type FrameSize } from './frame-size'
export { importVideo } from './import-video'
export { INPUT_WHITELIST_ARGUMENTS } from './input-whitelist'
export {
  getSelectedAudioTrack,
  getTotalDurationMs,
  MAX_CLIP_COUNT,
  mediaInputSchema,
  selectAudioTrack,
  type AudioTrack,
  type MediaInput,
} from './media-input'
export { probeVideo } from './probe-video'
