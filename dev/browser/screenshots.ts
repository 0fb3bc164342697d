import { join } from 'node:path';

import { runCommand } from '../virtual/command';
import type { AppDriver } from './AppDriver';
import exportPage from './exportPage';
import { withApp } from './withApp';

const FOLDER = join(__dirname, '../../docs/screenshots');
const ETHER = { exchangeId: 'binance', symbol: 'ETH/USDT' };

async function takeScreenshots(app: AppDriver): Promise<void> {
  const shoot = (name: string): Promise<unknown> =>
    app.page.screenshot({
      path: join(FOLDER, `${name}.png`),
      animations: 'disabled',
      style: 'aside { display: none }',
    });
  const rise = async (minutes: number, percent: number): Promise<void> => {
    for (let minute = 0; minute < minutes; minute += 1) {
      await app.tellMarket({ type: 'jolt', ...ETHER, percent });
      await app.simulate('+1 min');
    }
  };

  await app.open();
  await app.simulate('Load example alarms');
  await app.simulate('+15 min');
  await rise(9, 0.3);
  await shoot('list');
  await app.openDetail(1);
  await app.text('Baseline').first().waitFor();
  await shoot('detail');
  await app.button('Edit alarm').click();
  await app.page.getByTestId('live-price').waitFor();
  await shoot('editor');
  await app.toggle('Snooze on retrace').click();
  await app.field('Retrace margin').fill('2');
  await app.button('Save').click();
  await rise(3, 1.2);
  await app.ringing.waitFor();
  await shoot('ringing');
}

runCommand(async () => {
  exportPage();
  await withApp({ deviceScaleFactor: 1.5 }, takeScreenshots);
  return true;
});
