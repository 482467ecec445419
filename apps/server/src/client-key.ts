import ipaddr from 'ipaddr.js'

/** Returns the rate-limit key of an address. One IPv6 subscriber controls a whole /64. */
export function getClientKey(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown'
  const parsedAddress = ipaddr.process(address)
  if (parsedAddress.kind() === 'ipv4') return parsedAddress.toString()
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
}
