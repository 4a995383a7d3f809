import { expect, it } from 'vitest';
import { networkOf } from './network';

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2'],
  ['2001:db8::5', '2001:db8:0:0'],
  ['2001::2:a:b:c:d', '2001:0:0:2'],
])('counts %s as the network %s', (ip, network) => {
  expect(networkOf(ip)).toBe(network);
});
