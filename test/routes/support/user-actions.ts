import { fireEvent, screen } from 'expo-router/testing-library'

/** Waits for an enabled button, then presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }))
}

/** From Home, opens Join videos and adds `pickedFiles`. */
export async function startMergeDraft(services, pickedFiles) {
  await pressButton('Join videos')
  await addClips(services, pickedFiles)
}

export async function addClips(services, pickedFiles) {
  services.filePicker.pickVideos.mockResolvedValueOnce(pickedFiles)
  await pressButton('Add clips')
  await pressButton('Files')
}

/** From Home, opens New burn job and picks both files. */
export async function startBurnDraft(services, { video, subtitle }) {
  services.filePicker.pickVideos.mockResolvedValueOnce([video])
  services.filePicker.pickSubtitle.mockResolvedValueOnce(subtitle)
  await pressButton('Burn subtitles')
  await pressButton('Pick video')
  await pressButton('Files')
  await screen.findByText(video.name)
  await pressButton('Pick subtitles')
  await screen.findByText(subtitle.name)
}
