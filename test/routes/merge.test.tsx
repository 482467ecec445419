import { INPUTS_DIRECTORY_URI } from '@subweld/core/files'
import { AccessDeniedError } from '@subweld/core/services'
import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { renderApp } from './support/render-app'
import { createClip, getPickedFixture } from './support/test-services'
import { addClips, pressButton, startMergeDraft } from './support/user-actions'

function getClip(name, fixtureName = 'baseline.mp4') {
  return { ...getPickedFixture(fixtureName), name }
}

async function renderMergeDraft(clips) {
  const app = await renderApp()
  await startMergeDraft(app.services, clips)
  await waitFor(() => expect(app.stores.mergeDraft.getState().lastPickResult).not.toBeNull())
  return app
}

async function runJob({ stores }) {
  await pressButton('Next: Output')
  await pressButton('Start')
  await screen.findByRole('button', { name: 'Open file location' })
  return stores.jobQueue.store.getState().jobs[0]
}

async function probeOutput({ services }, job) {
  const args = ['-show_entries', 'format=duration:stream=width,height', '-of', 'json']
  const { output } = await services.createEncoder().probe(job.outputUri, args)
  const { format, streams } = JSON.parse(output)
  return { durationSeconds: Number(format.duration), ...streams[0] }
}

function getClipNames() {
  return screen
    .getAllByRole('button', { name: /^Remove / })
    .map((button) => button.props.accessibilityLabel.replace('Remove ', ''))
}

test('Acceptance check 6: Fast join', async () => {
  const app = await renderMergeDraft([getClip('a.mp4'), getClip('b.mp4')])
  expect(screen.getByText('These clips match')).toBeOnTheScreen()

  const job = await runJob(app)

  expect(Math.abs((await probeOutput(app, job)).durationSeconds - 4)).toBeLessThanOrEqual(0.2)
  await pressButton(/^Engine log/)
  expect((await screen.findAllByText(/stream copy/i))[0]).toBeOnTheScreen()
})

test('Acceptance check 7: Mismatched join', async () => {
  const app = await renderMergeDraft([
    createClip('720p.mp4', ['-s', '1280x720', '-r', '10', '-preset', 'ultrafast']),
    createClip('1080p.mp4', ['-s', '1920x1080', '-r', '10', '-preset', 'ultrafast']),
  ])
  expect(screen.getByText('These clips don’t match')).toBeOnTheScreen()

  const job = await runJob(app)

  expect(await probeOutput(app, job)).toMatchObject({ width: 1280, height: 720 })
})

test.each([
  ['landscape_640x360.mp4', 'Different size'],
  ['rotation_90_clockwise.mp4', 'Rotated'],
  ['hdr_hlg_10bit.mp4', 'HDR'],
  ['audio_none.mp4', 'No sound'],
])('labels %s as "%s"', async (fixtureName, expectedLabel) => {
  await renderMergeDraft([getClip('a.mp4'), getPickedFixture(fixtureName)])

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen()
})

test('says that only the sound is re-encoded when the pictures match', async () => {
  await renderMergeDraft([getClip('a.mp4'), getPickedFixture('audio_44100hz.mp4')])

  expect(screen.getByText(/Only the sound is re-encoded/)).toBeOnTheScreen()
})

test('needs a second clip before Next is enabled', async () => {
  await renderMergeDraft([getClip('a.mp4')])

  expect(screen.getByRole('button', { name: 'Next: Output' })).toBeDisabled()
})

test('names an unreadable clip and keeps the others', async () => {
  await renderMergeDraft([
    getClip('a.mp4'),
    getClip('broken.mp4', 'truncated_without_moov.mp4'),
    getClip('b.mp4'),
  ])

  expect(screen.getByText('broken.mp4 wasn’t added')).toBeOnTheScreen()
  expect(getClipNames()).toEqual(['a.mp4', 'b.mp4'])
})

test('refuses a 21st clip with a message', async () => {
  await renderMergeDraft(Array.from({ length: 21 }, (_, index) => getClip(`${index}.mp4`)))

  expect(screen.getByText('1 clip didn’t fit')).toBeOnTheScreen()
  expect(screen.getByText('20 clips')).toBeOnTheScreen()
})

test('shows a clip while a later one is still being read', async () => {
  const { services } = await renderApp()
  const slowClip = getPickedFixture('audio_none.mp4')
  const getInfo = services.fileStore.getInfo
  let finishReading
  const reading = new Promise((resolve) => (finishReading = resolve))
  services.fileStore.getInfo = async (uri) => {
    if (uri === slowClip.uri) await reading
    return getInfo(uri)
  }

  await startMergeDraft(services, [getClip('a.mp4'), slowClip])

  await waitFor(() => expect(getClipNames()).toEqual(['a.mp4']))
  finishReading()
  await screen.findByText(slowClip.name)
})

test('appends clips from a second pick', async () => {
  const { services } = await renderMergeDraft([getClip('a.mp4')])

  await addClips(services, [getClip('b.mp4')])

  await waitFor(() => expect(getClipNames()).toEqual(['a.mp4', 'b.mp4']))
})

test('removes a clip', async () => {
  await renderMergeDraft([getClip('a.mp4'), getClip('b.mp4')])

  await pressButton('Remove a.mp4')

  expect(getClipNames()).toEqual(['b.mp4'])
})

test('moves a clip through its accessibility action', async () => {
  await renderMergeDraft([getClip('a.mp4'), getClip('b.mp4'), getClip('c.mp4')])

  fireEvent(screen.getByRole('button', { name: /^Reorder c.mp4/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  })

  expect(getClipNames()).toEqual(['a.mp4', 'c.mp4', 'b.mp4'])
})

test('sorts clips by date recorded, with undated clips last', async () => {
  const createDatedClip = (name, date) =>
    createClip(name, ['-c', 'copy', '-metadata', `creation_time=${date}T12:00:00Z`])
  await renderMergeDraft([
    getClip('undated.mp4'),
    createDatedClip('june.mp4', '2026-06-01'),
    createDatedClip('may.mp4', '2026-05-01'),
  ])

  await pressButton('Sort by date recorded')

  expect(getClipNames()).toEqual(['may.mp4', 'june.mp4', 'undated.mp4'])
})

test('outputs the size of most clips when the user accepts it', async () => {
  const app = await renderMergeDraft([
    getPickedFixture('portrait_180x320.mp4'),
    getClip('a.mp4'),
    getClip('b.mp4'),
  ])
  expect(screen.getByText('2 of 3 clips will get black bars')).toBeOnTheScreen()

  await pressButton('Use 320 × 180 instead')
  const job = await runJob(app)

  expect(await probeOutput(app, job)).toMatchObject({ width: 320, height: 180 })
})

test('links to system settings when access is denied', async () => {
  const { services } = await renderApp()
  services.filePicker.pickVideos.mockRejectedValueOnce(new AccessDeniedError('Denied'))
  await startMergeDraft(services, [])

  await pressButton('Open system settings')

  expect(services.device.openSystemSettings).toHaveBeenCalled()
})

test('keeps the clips when the user chooses not to discard them', async () => {
  await renderMergeDraft([getClip('a.mp4')])

  await pressButton('Back')
  await pressButton('Keep editing')

  expect(getClipNames()).toEqual(['a.mp4'])
})

test('leaves no file behind when the draft is discarded', async () => {
  const { services } = await renderApp()
  const clip = { ...getClip('a.mp4'), uri: `${INPUTS_DIRECTORY_URI}/copy.mp4` }
  await services.fileStore.copy(getClip('a.mp4').uri, clip.uri)
  await startMergeDraft(services, [clip])
  await screen.findByText('a.mp4')

  await pressButton('Back')
  await pressButton('Discard')

  await waitFor(async () =>
    expect(await services.fileStore.getDirectorySize('app://private')).toBe(0),
  )
})
