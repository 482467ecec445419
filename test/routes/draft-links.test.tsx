import { screen } from 'expo-router/testing-library'
import { renderApp } from './support/render-app'
import { pressButton } from './support/user-actions'

test.each([
  ['/burn/cues', '/burn', 'Pick video'],
  ['/burn/errors', '/burn', 'Pick video'],
  ['/burn/style', '/burn', 'Pick video'],
  ['/burn/output', '/burn', 'Pick video'],
  ['/merge/output', '/merge', 'Add clips'],
])(
  'redirects a link to %s to %s when there is no draft',
  async (initialUrl, expectedPathname, buttonName) => {
    const app = await renderApp({ initialUrl })

    await screen.findByRole('button', { name: buttonName })

    expect(app.getPathname()).toBe(expectedPathname)
  },
)

test('goes back to Home from a step that a link opened', async () => {
  await renderApp({ initialUrl: '/burn/output' })
  await screen.findByRole('button', { name: 'Pick video' })

  await pressButton('Back')

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen()
})
