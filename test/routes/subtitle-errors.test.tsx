import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { createAss, createSrt } from '../support/subtitle-builders'
import {
  burnDraft,
  CUE_DURATION_MS,
  getSubtitleFixture,
  readPickedFile,
  renderBurnDraft,
  typeText,
} from './support/burn-setup'
import { writePickedFile } from './support/test-services'
import { pressButton } from './support/user-actions'

const VALID_SRT = createSrt(['One', 'Tow', 'It’s a café'], CUE_DURATION_MS)
const SRT_WITH_BAD_ARROWS = VALID_SRT.replaceAll('-->', '->')
const SRT_WITH_REVERSED_TIMES = VALID_SRT.replace('--> 00:00:01,000', '--> 00:00:00,100')

async function renderErrors(subtitle) {
  const app = await renderBurnDraft(subtitle)
  await pressButton(/View all$/)
  await screen.findByText('Subtitle errors')
  return app
}

async function readSharedFile({ services }) {
  await pressButton('Share the corrected file')
  await waitFor(() => expect(services.fileExporter.shareFile).toHaveBeenCalled())
  const [uri, name] = services.fileExporter.shareFile.mock.lastCall
  return { name, text: new TextDecoder().decode(await services.fileStore.readBytes(uri)) }
}

test('Acceptance check 3: Timestamp error', async () => {
  const { stores } = await renderBurnDraft(getSubtitleFixture('acceptance_3.srt'))
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled()

  await pressButton(/View all$/)

  expect(await screen.findByText('Subtitle errors')).toBeOnTheScreen()
  expect(screen.getByText('Cue 5 · Line 19')).toBeOnTheScreen()
  expect(screen.getByText('00:00:07,000 -> 00:00:09')).toBeOnTheScreen()
  expect(screen.getByText(/^Bad timestamp\. The arrow needs two dashes/)).toBeOnTheScreen()
  expect(stores.burnDraft.getState().document.problems).toContainEqual(
    expect.objectContaining({ cueIndex: 5, lineNumber: 19, code: 'bad_timestamp' }),
  )
})

test('Acceptance check 4: ASS style check', async () => {
  await renderBurnDraft(getSubtitleFixture('acceptance_4.ass'))

  expect(screen.getByText('Cue 2 · Line 13')).toBeOnTheScreen()
  expect(screen.getByText(/^Unknown style\. The file has no style named/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled()
})

describe('fixes', () => {
  const SRT_WITH_ONE_BAD_ARROW = VALID_SRT.replace('-->', '->')

  test('Fix it shows the corrected line', async () => {
    await renderBurnDraft(SRT_WITH_ONE_BAD_ARROW)

    await pressButton('Fix it')

    expect(await screen.findByText('00:00:00,000 --> 00:00:00,500')).toBeOnTheScreen()
  })

  test('Undo brings the error back', async () => {
    await renderBurnDraft(SRT_WITH_ONE_BAD_ARROW)
    await pressButton('Fix it')

    await pressButton('Undo the change to line 2')

    expect(await screen.findByText('Fix 1 error to continue')).toBeOnTheScreen()
  })

  test('a fix changes the job’s copy, and not the user’s file', async () => {
    const app = await renderBurnDraft(SRT_WITH_ONE_BAD_ARROW)
    await pressButton('Fix it')

    const job = await burnDraft(app)

    expect(await app.services.fileStore.readText(job.subtitle.uri)).toBe(VALID_SRT)
    expect(readPickedFile(app.pickedFile)).toBe(SRT_WITH_ONE_BAD_ARROW)
  })

  test('Fix all gives a corrected file that can be shared', async () => {
    const app = await renderErrors(SRT_WITH_BAD_ARROWS)

    await pressButton('Fix all (3)')

    expect(await readSharedFile(app)).toEqual({ name: 'film_fixed.srt', text: VALID_SRT })
  })

  test('Undo all brings every error back', async () => {
    await renderErrors(SRT_WITH_BAD_ARROWS)
    await pressButton('Fix all (3)')

    await pressButton('Undo all')
    await pressButton('Discard corrections')

    expect(await screen.findByText('3 errors in film.srt')).toBeOnTheScreen()
  })

  test('after Fix all, the errors that remain are not buried under corrections', async () => {
    await renderErrors(SRT_WITH_REVERSED_TIMES.replace('-->', '->'))

    await pressButton('Fix all (1)')

    await screen.findByRole('radio', { name: 'Corrections 1' })
    await waitFor(() => expect(screen.queryByText('Corrected')).not.toBeOnTheScreen())
    expect(screen.getByText('Cue 2 · Line 6')).toBeOnTheScreen()
  })

  test('a long list renders only its first problems', async () => {
    await renderErrors(createSrt(Array(5000).fill('Hello')).replaceAll('-->', '->'))

    expect(screen.getByText('5,000 errors in film.srt')).toBeOnTheScreen()
    expect(screen.getAllByText('Fix it').length).toBeLessThan(50)
  })
})

describe('Replace subtitle', () => {
  test('validates the new file', async () => {
    const { services } = await renderErrors(SRT_WITH_BAD_ARROWS)
    services.filePicker.pickSubtitle.mockResolvedValueOnce(writePickedFile('new.srt', VALID_SRT))

    await pressButton('Replace subtitle')

    expect(await screen.findByText('No problems in new.srt')).toBeOnTheScreen()
  })

  test('asks before it discards corrections', async () => {
    await renderErrors(SRT_WITH_BAD_ARROWS)
    fireEvent.press(screen.getAllByRole('button', { name: 'Fix it' })[0])
    await screen.findByText('2 errors in film.srt')

    await pressButton('Replace subtitle')

    expect(await screen.findByText('Replace these subtitles?')).toBeOnTheScreen()
  })
})

describe('Edit line', () => {
  async function editReversedTimes(text) {
    await renderErrors(SRT_WITH_REVERSED_TIMES)
    await pressButton('Edit line')
    await typeText('Line', text)
  }

  test('a valid edit resolves the error', async () => {
    await editReversedTimes('00:00:00,500 --> 00:00:00,900')

    await pressButton('Save')

    expect(await screen.findByText('No problems in film.srt')).toBeOnTheScreen()
  })

  test('an invalid edit is explained, and the typed text stays', async () => {
    await editReversedTimes('00:00:00,500 --> 00:00:00,9')

    await pressButton('Save')

    expect(await screen.findByRole('alert')).toHaveTextContent(/needs 3 digits/)
    expect(screen.getByLabelText('Line')).toHaveDisplayValue('00:00:00,500 --> 00:00:00,9')
  })

  test('dismissing the sheet asks before typed text is lost', async () => {
    await editReversedTimes('00:00')

    await pressButton('Dismiss')

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen()
  })

  test('an empty cue can be given text', async () => {
    const app = await renderErrors(VALID_SRT.replace('Tow\n', ''))
    await pressButton('Edit line')

    await typeText('Text', 'Tow')
    await pressButton('Save')

    expect((await readSharedFile(app)).text).toBe(VALID_SRT)
  })
})

describe('the cue list', () => {
  async function renderCues(text) {
    const app = await renderBurnDraft(text)
    await pressButton(/All cues$/)
    return app
  }

  test('search ignores case, accents and the kind of apostrophe', async () => {
    await renderCues(VALID_SRT)

    await typeText('Search cues', "IT'S A CAFE")

    expect(await screen.findByText('1 of 3 cues')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Cue 3, It’s a café' })).toBeOnTheScreen()
  })

  test.each([
    ['SRT', VALID_SRT, 'Two\nand a half'],
    ['ASS', createAss(['One', 'Tow'], CUE_DURATION_MS), 'Two\\Nand a half'],
  ])('a misheard word in a valid %s file can be corrected', async (_, text, expectedText) => {
    const app = await renderCues(text)

    await pressButton('Cue 2, Tow')
    await typeText('Text', 'Two\nand a half')
    await pressButton('Save')

    expect((await readSharedFile(app)).text).toBe(text.replace('Tow', expectedText))
  })
})
