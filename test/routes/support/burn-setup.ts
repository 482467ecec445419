import { fireEvent, screen } from 'expo-router/testing-library'
import fs from 'node:fs'
import path from 'node:path'
import { createPickedFile } from '../../support/media-fixtures'
import { renderApp } from './render-app'
import { getPickedFixture, writePickedFile } from './test-services'
import { pressButton, startBurnDraft } from './user-actions'

/** Cues this long put three of them inside the two-second fixture video. */
export const CUE_DURATION_MS = 500

export function getSubtitleFixture(fileName: string) {
  return createPickedFile(path.resolve(__dirname, '../../fixtures/subtitles', fileName))
}

/** Opens New burn job with a two-second video and `subtitle`: a picked file, or the text of one. */
export async function renderBurnDraft(subtitle, options = {}) {
  const app = await renderApp(options)
  const pickedFile = typeof subtitle === 'string' ? writePickedFile('film.srt', subtitle) : subtitle
  await startBurnDraft(app.services, {
    video: getPickedFixture('baseline.mp4'),
    subtitle: pickedFile,
  })
  return { ...app, pickedFile }
}

export async function typeText(fieldLabel: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), text)
}

/** Starts the draft, waits until the job succeeds, and returns the job. */
export async function burnDraft({ stores }) {
  await pressButton('Start')
  await screen.findByRole('button', { name: 'Open file location' })
  return stores.jobQueue.store.getState().jobs[0]
}

export function readPickedFile({ uri }) {
  return fs.readFileSync(new URL(uri).pathname, 'utf8')
}
