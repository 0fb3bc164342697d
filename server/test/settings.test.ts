import { expect, test } from 'vitest';

import { readSettings } from '../src/settings';

test('by default the proxy listens on loopback and trusts no forwarded address', () => {
  expect(readSettings({ PORT: ' ', EXCHANGE_RELAY_URL: '' })).toEqual({
    PORT: 3000,
    HOST: '127.0.0.1',
    RATE_LIMIT_PER_MINUTE: 6000,
    TRUST_PROXY: false,
  });
});

test.each([
  ['PORT', ' 8080 ', 8080],
  ['HOST', '0.0.0.0', '0.0.0.0'],
  ['RATE_LIMIT_PER_MINUTE', '120', 120],
  ['TRUST_PROXY', 'false', false],
  ['TRUST_PROXY', 'True', 'loopback,uniquelocal'],
  ['TRUST_PROXY', '192.0.2.7, 2001:db8::/32', '192.0.2.7, 2001:db8::/32'],
  ['EXCHANGE_RELAY_URL', 'http://127.0.0.1:9100', 'http://127.0.0.1:9100'],
])('%s="%s" is read as %j', (name, given, read) => {
  expect(readSettings({ [name]: given })[name]).toBe(read);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUST_PROXY', 'nginx'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['EXCHANGE_RELAY_URL', 'localhost:9100'],
])('%s="%s" is refused by name', (name, given) => {
  expect(() => readSettings({ [name]: given })).toThrow(name);
});
