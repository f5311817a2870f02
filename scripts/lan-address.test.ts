import { expect, test } from 'vitest';
import { lanAddressAmong } from './lan-address';

const at = (address: string, rest = {}) => ({ address, family: 'IPv4', internal: false, ...rest });

const UNREACHABLE = {
  lo: [at('127.0.0.1', { internal: true })],
  docker0: [at('172.17.0.1')],
  'vEthernet (WSL)': [at('172.28.16.1')],
  utun3: [at('100.64.0.7')],
  en5: [at('169.254.10.2')],
};

test('a phone is sent to the Wi-Fi address, whatever is listed before it', () => {
  const en0 = [at('fe80::1', { family: 'IPv6' }), at('192.168.1.20')];
  expect(lanAddressAmong({ ...UNREACHABLE, en0 })).toBe('192.168.1.20');
});

test('a computer with only virtual networks has no address for a phone', () => {
  expect(lanAddressAmong(UNREACHABLE)).toBeUndefined();
});
