import fc from 'fast-check'
import { test } from 'vitest'
import { expectTimeline } from '../support/media-assertions'
import { createPipeline } from '../support/media-pipeline'

const SEED = 20_260_110
const RUN_COUNT = 8

/** These share one video bitstream, so any selection of them is copied. */
const COPYABLE_NAMES = [
  ...['baseline', 'audio_none', 'audio_44100hz', 'audio_mono', 'audio_5_1_centre_only'],
  ...['audio_shorter_1500ms', 'audio_longer_2500ms', 'audio_longer_2020ms', 'audio_pcm.mov'],
  ...['audio_starts_at_300ms', 'audio_stream_first', 'audio_two_tracks_second_default'],
  ...['audio_second_track_undecodable.mov', 'time_base_90000', 'time_base_600', 'start_time_5s'],
  ...['timecode_track.mov', 'cover_art', 'soft_subtitle', 'gps_location'],
]
const OTHER_NAMES = [
  ...['portrait_180x320', 'rotation_90_clockwise', 'rotation_180', 'aspect_4x3_240x180'],
  ...['landscape_426x240', 'odd_dimensions_321x181.webm', 'non_square_pixels_sar_3x2'],
  ...['interlaced_top_field_first', 'h264_high_different_pps', 'hevc_hvc1', 'hevc_hev1'],
  ...['hdr_hlg_10bit', 'hdr_pq_10bit', 'full_range_bt601', 'chroma_444', 'frame_rate_25'],
  ...['frame_rate_60', 'vfr_average_29_98', 'vfr_r_frame_rate_240', 'edit_list_hides_first_500ms'],
  ...['vfr_no_frames_100ms_to_1000ms', 'start_time_nonzero.ts', 'vp8_vorbis.webm', 'mpeg2_mp2.mpg'],
  ...['no_container_duration.mkv', 'soft_subtitle.mkv'],
]
/** Every other fixture lasts 2 s. */
const DURATIONS_SECONDS: Record<string, number> = {
  audio_longer_2500ms: 2.5,
  audio_longer_2020ms: 2.02,
}

function getExpectedTimeline(names: string[]) {
  let durationSeconds = 0
  const flashTimes = names.map((name) => {
    const flashTime = durationSeconds + 1
    durationSeconds += DURATIONS_SECONDS[name] ?? 2
    return flashTime
  })
  const beepTimes = flashTimes.filter((_, index) => names[index] !== 'audio_none')
  return { durationSeconds, flashTimes, beepTimes }
}

test.each([
  ['copyable', COPYABLE_NAMES],
  ['arbitrary', [...OTHER_NAMES, ...COPYABLE_NAMES]],
])('a merge of random %s clips has the summed duration and stays in sync', async (_, pool) => {
  const selections = fc
    .array(fc.noBias(fc.constantFrom(...pool)), { minLength: 2, maxLength: 5 })
    .filter((names) => names.some((name) => name !== 'audio_none'))
  const containers = fc.constantFrom('mp4', 'mov', 'mkv')

  await fc.assert(
    fc.asyncProperty(selections, containers, async (names, container) => {
      const { outputPath } = await createPipeline().merge(names, { settings: { container } })

      await expectTimeline(outputPath, getExpectedTimeline(names))
    }),
    { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
  )
})
