import { AccessDeniedError } from '@subweld/core/services'
import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { createBlockFont } from '../support/font-factory'
import { createAss, createSrt } from '../support/subtitle-builders'
import {
  burnDraft,
  CUE_DURATION_MS,
  getSubtitleFixture,
  renderBurnDraft,
  typeText,
} from './support/burn-setup'
import { renderApp } from './support/render-app'
import { getPickedFixture, writePickedFile } from './support/test-services'
import { pressButton } from './support/user-actions'

const VALID_SRT = createSrt(['<i>One</i>', 'Two', 'Three'], CUE_DURATION_MS)
const VALID_ASS = createAss(['One', 'Two'], CUE_DURATION_MS)

const findEnabledStart = () => screen.findByRole('button', { name: 'Start', disabled: false })

async function pickVideo() {
  await pressButton('Pick video')
  await pressButton('Files')
}

describe('picking files', () => {
  test('Start is disabled until both files are picked', async () => {
    await renderApp({ initialUrl: '/burn' })

    expect(await screen.findByText('Pick a video and subtitles to continue')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled()
  })

  test('shows the facts of both files and the first cue', async () => {
    await renderBurnDraft(VALID_SRT)

    expect(screen.getByText(/^0:02 · 320 × 180 · [\d.]+ KB$/)).toBeOnTheScreen()
    expect(screen.getByText('SRT · 3 cues · UTF-8')).toBeOnTheScreen()
    expect(screen.getByText('“One”')).toBeOnTheScreen()
  })

  test('shows the first cue of a file that has errors', async () => {
    await renderBurnDraft(`${VALID_SRT}\n4\n00:00:01,800 -> 00:00:01,900\nFour\n`)

    expect(screen.getByText('“One”')).toBeOnTheScreen()
  })

  test('a slow pick shows that the video is on its way', async () => {
    const { services } = await renderApp({ initialUrl: '/burn' })
    services.filePicker.pickVideos.mockReturnValueOnce(new Promise(() => {}))

    await pickVideo()

    expect(await screen.findByText('Getting your video…')).toBeOnTheScreen()
  })

  test('a long subtitle file shows its progress while it is checked', async () => {
    const { services } = await renderApp({ initialUrl: '/burn' })
    const longFile = writePickedFile('long.srt', createSrt(Array(80_000).fill('Hello')))
    services.filePicker.pickSubtitle.mockResolvedValueOnce(longFile)

    await pressButton('Pick subtitles')

    expect(await screen.findByRole('progressbar', { name: 'Checking subtitles' })).toBeOnTheScreen()
  })

  test('a file that is not a video is refused, and the earlier video stays', async () => {
    const { services } = await renderBurnDraft(VALID_SRT)
    services.filePicker.pickVideos.mockResolvedValueOnce([writePickedFile('notes.mp4', 'Hello')])

    await pressButton('Change video')
    await pressButton('Files')

    expect(await screen.findByText('Can’t use notes.mp4')).toBeOnTheScreen()
    expect(screen.getByText('baseline.mp4')).toBeOnTheScreen()
  })

  test('denied access links to system settings', async () => {
    const { services } = await renderApp({ initialUrl: '/burn' })
    services.filePicker.pickVideos.mockRejectedValueOnce(new AccessDeniedError('Denied'))

    await pickVideo()
    await pressButton('Open system settings')

    expect(services.device.openSystemSettings).toHaveBeenCalled()
  })

  test('an unreadable subtitle file is refused, and the earlier file stays', async () => {
    const { services, pickedFile } = await renderBurnDraft(VALID_SRT)
    const missingFile = { uri: `${pickedFile.uri}.gone`, name: 'gone.srt', sizeBytes: 1 }
    services.filePicker.pickSubtitle.mockResolvedValueOnce(missingFile)

    await pressButton('Change subtitles')

    expect(await screen.findByText('Can’t use gone.srt')).toBeOnTheScreen()
    expect(screen.getByText('film.srt')).toBeOnTheScreen()
  })

  test('subtitles that are picked first are checked against the video later', async () => {
    const { services } = await renderApp({ initialUrl: '/burn' })
    const subtitle = writePickedFile('film.srt', createSrt(['One', 'Two', 'Past the end'], 900))
    services.filePicker.pickSubtitle.mockResolvedValueOnce(subtitle)
    services.filePicker.pickVideos.mockResolvedValueOnce([getPickedFixture('baseline.mp4')])
    await pressButton('Pick subtitles')
    await screen.findByText('film.srt')

    await pickVideo()

    expect(await screen.findByText('1 warning')).toBeOnTheScreen()
    expect(await findEnabledStart()).toBeOnTheScreen()
  })
})

describe('leaving', () => {
  test('Back asks first, and Keep editing keeps the draft', async () => {
    const app = await renderBurnDraft(VALID_SRT)

    await pressButton('Back')
    await pressButton('Keep editing')

    expect(app.getPathname()).toBe('/burn')
    expect(screen.getByText('film.srt')).toBeOnTheScreen()
  })

  test('a discarded draft does not come back', async () => {
    await renderBurnDraft(VALID_SRT)

    await pressButton('Back')
    await pressButton('Discard')
    await pressButton('Burn subtitles')

    expect(await screen.findByText('Pick a video and subtitles to continue')).toBeOnTheScreen()
  })

  test.each(['/burn/errors', '/burn/cues'])('%s without a draft opens the form', async (url) => {
    const app = await renderApp({ initialUrl: url })

    await waitFor(() => expect(app.getPathname()).toBe('/burn'))
  })

  test.each([
    ['SRT', VALID_SRT, 'Next: Style', '/burn/style'],
    ['ASS', VALID_ASS, 'Next: Output', '/burn/output'],
    ['ASS', VALID_ASS, 'Styles come from the file, Preview', '/burn/style'],
  ])('for %s, a button leads to the next screen (%#)', async (_, text, button, pathname) => {
    const app = await renderBurnDraft(text)

    await pressButton(button)

    await waitFor(() => expect(app.getPathname()).toBe(pathname))
  })
})

describe('Shift timing', () => {
  async function shiftEarlier(secondsText) {
    await pressButton(/^Shift timing/)
    fireEvent.press(await screen.findByRole('radio', { name: 'Earlier' }))
    await typeText('Seconds', secondsText)
  }

  test('the steps move the cues of the job', async () => {
    const app = await renderBurnDraft(VALID_SRT)

    await pressButton('Shift timing, 0.0 s')
    await pressButton('0.1 seconds later')
    await screen.findByText('The first cue will show at 0:00.1.')
    await pressButton('Apply')
    await screen.findByText('+0.1 s')

    expect((await burnDraft(app)).subtitle.offsetMs).toBe(100)
  })

  test('says how many cues a shift would lose', async () => {
    await renderBurnDraft(VALID_SRT)

    await shiftEarlier('1,2')

    expect(await screen.findByText('2 cues will fall outside the video.')).toBeOnTheScreen()
  })

  test('a shift that leaves no cue in the video warns, and does not block Start', async () => {
    await renderBurnDraft(VALID_SRT)

    await shiftEarlier('600')
    await pressButton('Apply')

    expect(await screen.findByText('No subtitles would show')).toBeOnTheScreen()
    expect(await findEnabledStart()).toBeOnTheScreen()
  })

  test('one tap moves cues from an editor’s timeline into the video', async () => {
    await renderBurnDraft(VALID_SRT.replaceAll('00:00:', '01:00:'))

    await pressButton('Move 1 hour earlier')

    expect(await screen.findByText('3 corrections')).toBeOnTheScreen()
    expect(screen.queryByText('No subtitles would show')).toBeNull()
  })

  test('a double tap moves the cues of an editor’s timeline only once', async () => {
    await renderBurnDraft(VALID_SRT.replaceAll('00:00:', '10:00:'))
    const button = await screen.findByRole('button', { name: 'Move 10 hours earlier' })

    fireEvent.press(button)
    fireEvent.press(button)

    expect(await findEnabledStart()).toBeOnTheScreen()
    expect(screen.getByText('3 corrections')).toBeOnTheScreen()
  })

  test('more than ten minutes is refused', async () => {
    await renderBurnDraft(VALID_SRT)

    await shiftEarlier('600.1')

    expect(await screen.findByText('Enter up to 600 seconds, in steps of 0.1.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled()
  })
})

test('one tap confirms the likeliest encoding of a legacy file', async () => {
  const bytes = Buffer.from(createSrt(["Un café, s'il vous plaît."]), 'latin1')
  await renderBurnDraft(writePickedFile('french.srt', bytes))

  await pressButton('Choose encoding')
  await pressButton('Use Windows-1252')

  expect(await screen.findByText("“Un café, s'il vous plaît.”")).toBeOnTheScreen()
  expect(await findEnabledStart()).toBeOnTheScreen()
})

test('a valid file can be read in another encoding', async () => {
  await renderBurnDraft(getSubtitleFixture('srt_gb18030_one_cue.srt'))

  await pressButton('Choose encoding, GB18030')
  fireEvent.press(await screen.findByRole('radio', { name: /Traditional Chinese/ }))
  await pressButton('Use Big5')

  expect(await screen.findByText('SRT · 1 cue · Big5')).toBeOnTheScreen()
})

describe('fonts', () => {
  test('a font that an ASS file needs is named until it is imported', async () => {
    const { services } = await renderBurnDraft(VALID_ASS.replace('Default,Inter', 'Default,Poster'))
    await screen.findByText(/^Poster\. Until you import it/)
    const font = writePickedFile('poster.otf', createBlockFont({ family: 'Poster' }))
    services.filePicker.pickFonts.mockResolvedValueOnce([font])

    await pressButton('Import font')

    await waitFor(() => expect(screen.queryByText('1 font missing')).not.toBeOnTheScreen())
  })

  test('a cue that no font can draw blocks Start at its line', async () => {
    await renderBurnDraft(createSrt(['One', 'ᎣᏏᏲ'], CUE_DURATION_MS))

    expect(await screen.findByText('Cue 2 · Line 7')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled()
  })
})
