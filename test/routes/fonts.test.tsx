import { router } from 'expo-router'
import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { createBlockFont } from '../support/font-factory'
import { renderApp } from './support/render-app'
import { writePickedFile } from './support/test-services'
import { pressButton } from './support/user-actions'

const POSTER = ['poster.otf', createBlockFont({ family: 'Poster' })]
const BANNER = ['banner.otf', createBlockFont({ family: 'Banner' })]

async function renderWithImport(...files) {
  const app = await renderApp({ initialUrl: '/settings/fonts' })
  app.services.filePicker.pickFonts.mockResolvedValueOnce(
    files.map(([name, content]) => writePickedFile(name, content)),
  )
  await pressButton('Import fonts')
  await screen.findByText(/^\d fonts? imported$/)
  return app
}

test('imports several fonts at once', async () => {
  await renderWithImport(POSTER, BANNER)

  expect(screen.getAllByText(/^(Poster|Banner)$/).map(({ props }) => props.children)).toEqual([
    'Banner',
    'Poster',
  ])
})

test('names each refused file and imports the others', async () => {
  await renderWithImport(['notes.ttf', 'Not a font'], POSTER, POSTER)

  expect(screen.getByText(/notes.ttf is damaged[^]*Poster is already imported/)).toBeOnTheScreen()
  expect(screen.getByText('Poster')).toBeOnTheScreen()
})

test('lists an imported font after a relaunch', async () => {
  const { services, unmount } = await renderWithImport(POSTER)
  unmount()

  await renderApp({ services, initialUrl: '/settings/fonts' })

  expect(await screen.findByText('Poster')).toBeOnTheScreen()
})

test('deletes a font after a confirmation', async () => {
  await renderWithImport(POSTER)

  await pressButton('Delete Poster')
  await pressButton('Delete font')

  expect(await screen.findByText('No imported fonts')).toBeOnTheScreen()
})

test('deleting the font of the default style changes that style to Inter', async () => {
  const { services, unmount } = await renderWithImport(POSTER)
  unmount()
  const styleApp = await renderApp({ services, initialUrl: '/settings/default-style' })
  await pressButton('Font, Inter')
  fireEvent.press(await screen.findByRole('radio', { name: 'Poster' }))
  await screen.findByRole('button', { name: 'Font, Poster' })
  router.push('/settings/fonts')

  await pressButton('Delete Poster')
  await pressButton('Delete font')

  await waitFor(() =>
    expect(styleApp.stores.settings.getState().defaultStyle).toMatchObject({
      fontFamily: 'Inter',
      fontFileUri: null,
    }),
  )
})
