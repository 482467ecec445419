import { fireEvent, render, screen } from '@testing-library/react-native'
import { AccessibilityInfo, Text, TextInput } from 'react-native'
import { TextField } from './TextField'

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility)
beforeEach(() => announce.mockClear())

test('announces an error when it appears', () => {
  render(<TextField aria-label="Size" />)

  screen.rerender(<TextField aria-label="Size" errorMessage="12 to 96" />)

  expect(announce.mock.calls).toEqual([['12 to 96']])
})

test('does not repeat an unchanged error while the user types', () => {
  render(<TextField aria-label="Size" value="2" errorMessage="12 to 96" />)

  screen.rerender(<TextField aria-label="Size" value="200" errorMessage="12 to 96" />)

  expect(announce).toHaveBeenCalledTimes(1)
})

test('focuses the input when its suffix is pressed', () => {
  render(<TextField aria-label="Size" accessory={<Text>pt</Text>} />)

  fireEvent.press(screen.getByText('pt'))

  expect(TextInput.prototype.focus).toHaveBeenCalled()
})
