import { FREE_PRESET } from '@subweld/core/encoding'
import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { renderApp } from './support/render-app'
import { createClip, createTestServices, getPickedFixture } from './support/test-services'
import { pressButton, startBurnDraft, startMergeDraft } from './support/user-actions'

function createPremiumServices() {
  const services = createTestServices()
  services.billing.completePurchase()
  return services
}

async function renderBurnOutput({ services = createTestServices(), video = 'baseline.mp4' } = {}) {
  const app = await renderApp({ services })
  await startBurnDraft(services, {
    video: getPickedFixture(video),
    subtitle: getPickedFixture('cue_300ms_to_800ms.srt'),
  })
  await pressButton('Next: Style')
  await pressButton('Next: Output')
  await screen.findByText('Output settings')
  return app
}

async function renderMergeOutput({ services = createTestServices(), clip = 'baseline.mp4' } = {}) {
  const app = await renderApp({ services })
  await startMergeDraft(services, [getPickedFixture(clip), getPickedFixture(clip)])
  await pressButton('Next: Output')
  await screen.findByText('Output settings')
  return app
}

async function startJob({ stores }) {
  await pressButton('Start')
  await screen.findByRole('button', { name: 'Open file location' })
  return stores.jobQueue.store.getState().jobs[0]
}

/** `optionIndex` is the position of the value in the field's picker. */
async function selectOption(fieldLabel, optionIndex) {
  await pressButton(new RegExp(`^${fieldLabel.replace(/[()]/g, '.')},`))
  fireEvent(screen.getByLabelText(fieldLabel), 'valueChange', undefined, optionIndex)
  await pressButton('Done')
}

test('Acceptance check 10: Locked advanced options', async () => {
  const app = await renderBurnOutput()

  await pressButton('Quality (CRF), 23')

  expect(app.getPathname()).toBe('/premium')
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' })[0])
  expect((await startJob(app)).settings).toEqual(FREE_PRESET)
})

test.each(['Resolution', 'Video codec', 'Audio bitrate', 'Container', 'Premium'])(
  'opens Premium when a free user presses %s',
  async (label) => {
    const app = await renderMergeOutput()

    await pressButton(new RegExp(`^${label}`))

    expect(app.getPathname()).toBe('/premium')
  },
)

test('names a burn after its input', async () => {
  await renderBurnOutput()

  expect(screen.getByLabelText('Output name')).toHaveDisplayValue('baseline_sub')
})

test('names a merge after the date', async () => {
  const services = createTestServices({ getCurrentDate: () => new Date(2027, 2, 4, 12) })

  await renderMergeOutput({ services })

  expect(screen.getByLabelText('Output name')).toHaveDisplayValue('joined_2027-03-04')
})

test('saves the output under the typed name', async () => {
  const app = await renderMergeOutput()

  fireEvent.changeText(screen.getByLabelText('Output name'), 'Summer 🌊')

  expect((await startJob(app)).outputFileName).toBe('Summer 🌊.mp4')
})

test('keeps the typed name when the user steps back and returns', async () => {
  await renderMergeOutput()
  fireEvent.changeText(screen.getByLabelText('Output name'), 'Summer')

  await pressButton('Back')
  await pressButton('Next: Output')

  expect(await screen.findByLabelText('Output name')).toHaveDisplayValue('Summer')
})

test('blocks Start with a message when the name has a slash', async () => {
  await renderMergeOutput()

  fireEvent.changeText(screen.getByLabelText('Output name'), '../summer')

  expect(screen.getByText(/A name can’t contain/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled()
})

test.each([
  ['hdr_hlg_10bit.mp4', /HDR becomes standard colour/],
  ['landscape_2560x1440_10fps.mp4', /1440p becomes 1080p/],
])('says before Start what will change in %s', async (video, expectedText) => {
  await renderBurnOutput({ video })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('shows the real resolution of copied clips above the free cap', async () => {
  await renderMergeOutput({ clip: 'landscape_2560x1440_10fps.mp4' })

  expect(screen.getByRole('button', { name: 'Resolution, 1440p' })).toBeOnTheScreen()
})

test('lets a free user choose another audio track', async () => {
  const app = await renderBurnOutput({ video: 'audio_two_tracks_second_default.mp4' })

  await pressButton('Audio track, Track 2')
  fireEvent.press(screen.getByRole('radio', { name: /^Track 1/ }))

  expect((await startJob(app)).inputs[0].audioStreamIndex).toBe(1)
})

test('names an audio track by its language and title', async () => {
  const { services } = await renderApp()
  const clip = createClip('dubbed.mkv', [
    ...['-map', '0', '-map', '0:a', '-c', 'copy'],
    ...['-metadata:s:a:1', 'language=ger', '-metadata:s:a:1', 'title=Commentary'],
  ])
  await startMergeDraft(services, [clip, getPickedFixture('baseline.mp4')])
  await pressButton('Next: Output')

  await pressButton(/^dubbed.mkv,/)

  expect(screen.getByRole('radio', { name: /^German · Commentary/ })).toBeOnTheScreen()
})

test('warns before Start when storage is short', async () => {
  const services = createTestServices()
  services.fileStore.getFreeBytes = async () => 1000

  await renderMergeOutput({ services })

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
})

test('encodes with the container that a premium user chose', async () => {
  const app = await renderBurnOutput({ services: createPremiumServices() })

  await selectOption('Container', 2)

  expect((await startJob(app)).outputFileName).toBe('baseline_sub.mkv')
})

test('remembers the choices of a premium user after a restart', async () => {
  const services = createPremiumServices()
  const app = await renderBurnOutput({ services })
  await selectOption('Quality (CRF)', 2)
  await waitFor(async () => expect(await services.storage.getItem('subweld:settings')).toBeTruthy())
  app.unmount()

  await renderBurnOutput({ services })

  expect(screen.getByRole('button', { name: 'Quality (CRF), 18' })).toBeOnTheScreen()
})

test('lets a premium user re-encode matching clips', async () => {
  const app = await renderMergeOutput({ services: createPremiumServices() })

  fireEvent.press(screen.getByRole('switch', { name: 'Re-encode clips' }))

  expect((await startJob(app)).forcesReencode).toBe(true)
})

test('re-encodes matching clips when a premium user confirms a setting that needs it', async () => {
  await renderMergeOutput({ services: createPremiumServices() })

  await pressButton('Quality (CRF), Original')
  await pressButton('Re-encode with this setting')

  expect(screen.getByRole('button', { name: 'Quality (CRF), 23' })).toBeOnTheScreen()
  expect(screen.getByRole('switch', { name: 'Re-encode clips' })).toBeChecked()
})

test('still copies matching clips when the user dismisses such a setting', async () => {
  await renderMergeOutput({ services: createPremiumServices() })

  await pressButton('Quality (CRF), Original')
  await pressButton('Dismiss')

  expect(screen.getByText('Copied without re-encoding')).toBeOnTheScreen()
})

test('shows the audio bitrate as a limit when the sound is copied', async () => {
  await renderBurnOutput({ services: createPremiumServices() })

  await selectOption('Audio bitrate', 3)

  expect(screen.getByText('Up to 256 kbps')).toBeOnTheScreen()
})

test('makes one job from a double tap on Start', async () => {
  const { stores } = await renderMergeOutput()
  const startButton = screen.getByRole('button', { name: 'Start' })

  fireEvent.press(startButton)
  fireEvent.press(startButton)

  await screen.findByRole('button', { name: 'Open file location' })
  expect(stores.jobQueue.store.getState().jobs).toHaveLength(1)
})

test('goes back from Job detail to Home after Start', async () => {
  const app = await renderBurnOutput()
  await startJob(app)

  await pressButton('Back')

  expect(app.getPathname()).toBe('/')
})

test('asks for notification permission at the first Start, not at launch', async () => {
  const services = createTestServices()
  services.notifier.getPermission.mockResolvedValue('undetermined')
  const app = await renderMergeOutput({ services })
  expect(services.notifier.requestPermission).not.toHaveBeenCalled()

  await startJob(app)

  expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1)
})
