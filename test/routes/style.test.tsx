import { DEFAULT_SUBTITLE_STYLE } from '@subweld/core/subtitle-rendering'
import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { fileURLToPath } from 'node:url'
import { compareCaptions } from '../support/caption-comparison'
import { createBlockFont } from '../support/font-factory'
import { findColor, readFrame } from '../support/media-analysis'
import { createSrtCues, createStyledAss } from '../support/subtitle-texts'
import { renderApp } from './support/render-app'
import { createTestServices, getPickedFixture, writePickedFile } from './support/test-services'
import { pressButton, startBurnDraft } from './support/user-actions'

const YELLOW = [255, 255, 0]
const TWO_CUE_SRT =
  '1\n00:00:00,000 --> 00:00:00,900\nFirst\n\n2\n00:00:01,000 --> 00:00:01,800\nSecond\n'

async function renderDraft({
  services = createTestServices(),
  video = 'baseline.mp4',
  subtitle = writePickedFile('talk.srt', createSrtCues('We reached the pass at sunset.')),
} = {}) {
  const app = await renderApp({ services })
  await startBurnDraft(services, { video: getPickedFixture(video), subtitle })
  return { ...app, getStyle: () => app.stores.burnDraft.getState().style }
}

async function renderStyleScreen(options?) {
  const app = await renderDraft(options)
  await pressButton('Next: Style')
  await screen.findByLabelText(/^Preview: /)
  return app
}

function getPreviewUri() {
  return screen.getByLabelText(/^Preview: /).props.source[0].uri
}

/** Makes one change, and waits for the picture that shows it. */
async function changeStyle(change) {
  const previousUri = getPreviewUri()
  await change()
  await waitFor(() => expect(getPreviewUri()).not.toBe(previousUri))
}

async function selectFont(family) {
  await pressButton(/^Font,/)
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(`^${family}`) }))
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
}

test('Acceptance check 5: SRT style output', async () => {
  const { services, stores } = await renderStyleScreen({ video: 'landscape_1280x720_10fps.mp4' })
  await changeStyle(() => typeText('Size value', '40'))
  await changeStyle(() => typeText('Text colour hex code', '#FFFF00'))
  const interFrame = await readFrame(fileURLToPath(getPreviewUri()))
  await changeStyle(() => selectFont('Oswald'))
  const previewFrame = await readFrame(fileURLToPath(getPreviewUri()))

  await pressButton('Next: Output')
  await pressButton('Start')
  await screen.findByRole('button', { name: 'Open file location' })

  const [job] = stores.jobQueue.store.getState().jobs
  const outputFrame = await readFrame(
    fileURLToPath(services.fileStore.getViewUri(job.outputUri)),
    1,
  )
  const { boxError, overlap } = compareCaptions(previewFrame, outputFrame, YELLOW)
  expect(job.style).toMatchObject({ fontFamily: 'Oswald', sizePt: 40, primaryColor: '#FFFF00' })
  expect(boxError).toBeLessThan(0.02)
  expect(overlap).toBeGreaterThan(0.5)
  expect(compareCaptions(interFrame, outputFrame, YELLOW).overlap).toBeLessThan(0.3)
})

test('a slider changes the style', async () => {
  const { getStyle } = await renderStyleScreen()

  await changeStyle(() => fireEvent(screen.getByLabelText('Outline width'), 'valueChange', 5))

  expect(getStyle()).toMatchObject({ outlineWidth: 5 })
})

test('a swatch sets the color and its hex field', async () => {
  await renderStyleScreen()

  fireEvent.press(screen.getByRole('radio', { name: 'Outline colour: Yellow' }))

  await waitFor(() =>
    expect(screen.getByLabelText('Outline colour hex code')).toHaveDisplayValue('#FFFF00'),
  )
})

test.each([
  ['Text colour hex code', '#12', 'Use a code like #FFFF00'],
  ['Size value', '97', '12 to 96'],
])('%s refuses %j and says what it takes', async (label, text, message) => {
  const { getStyle } = await renderStyleScreen()

  typeText(label, text)
  await screen.findByDisplayValue(text)
  fireEvent(screen.getByLabelText(label), 'blur')

  expect(await screen.findByText(message)).toBeOnTheScreen()
  expect(getStyle()).toBeNull()
})

test('the margin follows the position', async () => {
  await renderStyleScreen()

  fireEvent.press(screen.getByRole('radio', { name: 'Top' }))

  expect(await screen.findByText('Top margin')).toBeOnTheScreen()
})

test('a portrait video starts with the larger margin', async () => {
  await renderStyleScreen({ video: 'portrait_180x320.mp4' })

  expect(screen.getByLabelText('Bottom margin value')).toHaveDisplayValue('200')
})

test('Next cue previews the next cue on its own frame', async () => {
  await renderStyleScreen({ subtitle: writePickedFile('talk.srt', TWO_CUE_SRT) })

  await changeStyle(() => pressButton('Next cue'))

  expect(screen.getByLabelText('Preview: Second')).toBeOnTheScreen()
  expect(screen.getByText('Cue 2 of 2 · 0:01')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Next cue' })).toBeDisabled()
})

test('Save as default keeps the style for the next launch', async () => {
  const { services, unmount } = await renderStyleScreen()
  await changeStyle(() => typeText('Size value', '60'))
  await pressButton('Save as default')
  await screen.findByText('Saved as your default style')
  unmount()

  await renderApp({ services, initialUrl: '/settings/default-style' })

  expect(await screen.findByLabelText('Size value')).toHaveDisplayValue('60')
})

test('a font imported from the picker is selected and previewed', async () => {
  const { services } = await renderStyleScreen({
    video: 'landscape_1280x720_10fps.mp4',
    subtitle: writePickedFile('talk.srt', createSrtCues('ABC')),
  })
  await changeStyle(() => typeText('Text colour hex code', 'ff0'))
  services.filePicker.pickFonts.mockResolvedValueOnce([
    writePickedFile('block.otf', createBlockFont()),
  ])

  await pressButton(/^Font,/)
  await pressButton('Import font')

  await screen.findByRole('button', { name: 'Font, Block' })
  await waitFor(async () => {
    const frame = await readFrame(fileURLToPath(getPreviewUri()))
    expect(findColor(frame, YELLOW).count).toBeGreaterThan(0.9 * 3 * 36 * 36)
  })
})

test('an ASS file gets the preview without style controls', async () => {
  await renderDraft({ subtitle: writePickedFile('talk.ass', createStyledAss('{\\i1}Hello')) })

  await pressButton(/^Styles come from the file/)

  expect(await screen.findByLabelText('Preview: Hello')).toBeOnTheScreen()
  expect(screen.queryByLabelText('Size value')).toBeNull()
})

test('Try again draws a preview that failed', async () => {
  const { services } = await renderDraft()
  jest.spyOn(services.fileStore, 'write').mockRejectedValueOnce(new Error('ENOSPC'))
  await pressButton('Next: Style')

  await pressButton('Try again')

  expect(await screen.findByLabelText(/^Preview: /)).toBeOnTheScreen()
})

test('Reset restores the original default style', async () => {
  const { stores } = await renderApp({ initialUrl: '/settings/default-style' })
  await screen.findByLabelText(/^Preview: /)
  await changeStyle(() => selectFont('Lora'))

  await pressButton('Reset')
  await changeStyle(() => pressButton('Reset style'))

  expect(stores.settings.getState().defaultStyle).toEqual(DEFAULT_SUBTITLE_STYLE)
})
