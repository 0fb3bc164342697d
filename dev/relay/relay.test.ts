import { expect, onTestFinished, test } from 'vitest';

import { checkRecording } from './checkRecording';
import { routesOf } from './madeUpBinance';
import { startRelay } from './startRelay';

const API = 'https://exchange.test/api';

test.each([
  ['the longest prefix', `${API}//v3/assets`, undefined, 200, '["assets"]'],
  ['an encoded URL', encodeURIComponent(`${API}?type=a`), undefined, 503, 'down'],
  ['the method and body', API, { method: 'POST', body: '{"type":"meta"}' }, 200, 'meta'],
  ['nothing else', `${API}/other`, undefined, 404, 'Not recorded'],
])('the relay matches %s', async (_name, path, init, status, body) => {
  const relay = await startRelay([
    { urlPrefix: `${API}//v3`, body: 'short' },
    { urlPrefix: `${API}//v3/assets`, body: ['assets'] },
    { urlPrefix: `${API}?type=a`, status: 503, body: 'down' },
    { urlPrefix: API, method: 'POST', bodyIncludes: 'spot', body: 'spot' },
    { urlPrefix: API, method: 'POST', bodyIncludes: 'meta', body: 'meta' },
  ]);
  onTestFinished(() => relay.close());
  const reply = await fetch(`${relay.url}/${path}`, init);
  expect([reply.status, await reply.text()]).toEqual([status, body]);
});

test.each([
  ['ok', {}],
  ['wrong', { expected: { 'BTC/TRY': 6 } }],
  ['wrong', { expected: { 'ETH/TRY': 5 } }],
  ['unrecorded', { routes: [] }],
  ['not listed', { exchange: 'nowhere' }],
])('a recording is judged %s when changed by %j', async (result, change) => {
  const recording = {
    exchange: 'paribu',
    routes: routesOf({ 'https://www.paribu.com/ticker': { BTC_TL: { last: 5 } } }),
    expected: { 'BTC/TRY': 5 },
    ...change,
  };
  expect(await checkRecording(recording, Date.now())).toMatchObject({ result });
});
