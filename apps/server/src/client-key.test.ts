import { expect, test } from 'vitest'
import { getClientKey } from './client-key'

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
  ['fe80::1%eth0', 'fe80::'],
  ['not an address', 'unknown'],
])('the client key of %s is %s', (address, expectedKey) => {
  expect(getClientKey(address)).toBe(expectedKey)
})
