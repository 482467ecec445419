import { FREE_PRESET, type OutputRequest, type OutputSettings } from '@subweld/core/encoding'
import type { AudioTrack, MediaInput } from '@subweld/core/media'

type MediaInputOverrides = Partial<Omit<MediaInput, 'video'>> & {
  video?: Partial<MediaInput['video']>
}

/** Returns 128 kbps stereo AAC that lasts `endMs`, with one priming packet. */
export function createAudioTrack(overrides: Partial<AudioTrack> = {}): AudioTrack {
  const { endMs = 30_000 } = overrides
  return {
    streamIndex: 1,
    codec: 'aac',
    channelCount: 2,
    sampleRate: 48_000,
    bitRate: 128_000,
    language: null,
    title: null,
    endMs,
    formatSignature: 'aac-stereo',
    aacPackets: { firstSampleIndex: -1024, packetCount: Math.ceil((endMs * 48) / 1024) + 1 },
    ...overrides,
  }
}

/** Returns a 30 s 1080p H.264 clip as the probe describes it. No file exists at its URI. */
export function createMediaInput(overrides: MediaInputOverrides = {}): MediaInput {
  const { durationMs = 30_000, fps = 30, name = 'clip.mp4' } = overrides
  const { audioTracks = [createAudioTrack({ endMs: durationMs })] } = overrides
  return {
    id: name,
    uri: `file:///videos/${name}`,
    name,
    durationMs,
    width: 1920,
    height: 1080,
    fps,
    videoCodec: 'h264',
    audioCodec: audioTracks[0]?.codec ?? null,
    sizeBytes: 40_000_000,
    modifiedAtMs: 0,
    order: 0,
    recordedAt: null,
    demuxer: 'mov',
    audioTracks,
    audioStreamIndex: audioTracks[0]?.streamIndex ?? null,
    fontStreamIndexes: [],
    thumbnailUri: null,
    ...overrides,
    video: {
      streamIndex: 0,
      startSeconds: 0,
      durationMs,
      frameRate: { numerator: Math.round(fps * 1001), denominator: 1001 },
      frameCount: Math.round((durationMs * fps) / 1000),
      timeBase: '1/90000',
      pixelFormat: 'yuv420p',
      hasSquarePixels: true,
      isInterlaced: false,
      isFullRange: false,
      colorMatrix: 'bt709',
      hdrTransfer: null,
      orientation: null,
      formatSignature: 'h264-high',
      isTrimmed: false,
      ...overrides.video,
    },
  }
}

export function createOutputRequest(
  type: OutputRequest['type'],
  inputs: MediaInput[],
  settings: Partial<OutputSettings> = {},
): OutputRequest {
  return {
    type,
    inputs,
    settings: { ...FREE_PRESET, ...settings },
    frameSize: null,
    forcesReencode: false,
  }
}
