import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { beforeAll, describe, test } from 'vitest';

import { binanceReplies, routesOf } from '../../dev/relay/madeUpBinance';
import { startRelay } from '../../dev/relay/startRelay';

const cwd = new URL('..', import.meta.url);
const REPLIES = {
  ...binanceReplies('spot', { BTC: 70_000 }),
  'https://api.gold-api.com/price/': { price: 4100 },
};

beforeAll(() => {
  execSync('npm run build', { cwd });
}, 60_000);

/** Runs a built entry point, with every exchange behind a relay on loopback. */
async function run({ onTestFinished }, args, { env, onRequest } = {}) {
  const relay = await startRelay(routesOf(REPLIES), { onRequest });
  const child = spawn(process.execPath, args, {
    cwd,
    env: { PORT: '0', EXCHANGE_RELAY_URL: relay.url, ...env },
  });
  onTestFinished(() => {
    child.kill('SIGKILL');
    relay.close();
  });
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

async function runToEnd(...command) {
  const { child, exitCode } = await run(...command);
  const [out, errors, code] = await Promise.all([text(child.stdout), text(child.stderr), exitCode]);
  return { out, errors, code };
}

async function startServer(context, options?) {
  const { child, exitCode } = await run(context, ['dist/main.js'], options);
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  const nextLog = async () => JSON.parse((await lines.next()).value);
  const [url] = /http:\S+/.exec((await nextLog()).msg);
  return { child, exitCode, nextLog, url };
}

describe.concurrent('the server', () => {
  test('answers the request under way however often it is told to stop, then exits cleanly', async (context) => {
    let stopping;
    const server = await startServer(context, {
      // The exchange answers only once the shutdown has begun.
      async onRequest() {
        await (stopping ??= server.child.kill('SIGTERM') && server.nextLog());
        server.child.kill('SIGINT');
      },
    });
    const reply = await fetch(`${server.url}/exchanges/binance/prices?pairs=BTC/USDT`);
    context.expect((await reply.json()).prices).toEqual({ 'BTC/USDT': 70_000 });
    context.expect(await stopping).toMatchObject({ msg: 'shutting down', signal: 'SIGTERM' });
    context.expect(await server.exitCode).toBe(0);
  });

  test('refuses a query too long to read as a bad request', async (context) => {
    const { url } = await startServer(context);
    const reply = await fetch(`${url}/exchanges/binance/prices?pairs=${'A/B,'.repeat(16_500)}`);
    context.expect([reply.status, (await reply.json()).reason]).toEqual([400, 'bad_request']);
  });

  test('does not start on a wrong setting, and names it', async (context) => {
    const { errors, code } = await runToEnd(context, ['dist/main.js'], { env: { PORT: 'eighty' } });
    context.expect(errors).toMatch(/^Wrong settings:.*at PORT\n$/s);
    context.expect(code).toBe(1);
  });
});

describe.concurrent('the probe', () => {
  test('shows progress, a price for each exchange that works, and why others do not', async (context) => {
    const { out, errors, code } = await runToEnd(context, [
      'dist/probe.js',
      'Binance',
      'goldapi',
      'valr',
    ]);
    context
      .expect(errors)
      .toMatch(/^(\[[123]\/3\] (valr: BROKEN|binance: PARTLY|goldapi: ok)\n){3}$/);
    context.expect(out).toMatch(/binance.*PARTLY.*BTC\/USDT.*70000/);
    context.expect(out).toContain('binance: linear markets, unavailable: HTTP 404');
    context
      .expect(out)
      .toContain('valr: all markets, unavailable: HTTP 404 from https://api.valr.com/');
    context.expect(out).toContain('2 of 3 exchanges gave a price.');
    context.expect(code).toBe(1);
  });

  test('refuses an exchange that does not exist', async (context) => {
    const { errors, code } = await runToEnd(context, ['dist/probe.js', 'nowhere']);
    context.expect([errors, code]).toEqual(['There is no such exchange: nowhere\n', 2]);
  });
});
