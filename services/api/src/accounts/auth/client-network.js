import ipaddr from 'ipaddr.js';

// One subscriber can hold every address of a /48.
const IPV6_PREFIX_LENGTH = 48;

/** Returns the IPv4 address or IPv6 prefix of `clientIp`. All unparsable values share one network. */
export function getClientNetwork(clientIp = '') {
  // Some proxies append the client's port.
  const ip = clientIp.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, '$1$2');
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}
