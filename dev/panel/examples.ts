import type { AlarmDraft } from '@belfry/app/src/engine/alarm';
import type { Monitor } from '@belfry/app/src/monitor/Monitor';

import { draftOf } from '../virtual/drafts';

const EXAMPLES: Partial<AlarmDraft>[] = [
  { lowerLimit: 65_000, upperLimit: 72_000, note: 'take profit' },
  {
    exchangeId: 'binance',
    symbol: 'ETH/USDT',
    type: 'change',
    changeMode: 'percent',
    changeThreshold: 5,
    timeFrameSec: 900,
    vibrateOverride: false,
  },
  {
    exchangeId: 'bybit',
    symbol: 'SOL/USDT:USDT',
    marketKind: 'future',
    upperLimit: 200,
    snoozeOnRetrace: true,
    retracePercent: 1.5,
  },
  {
    exchangeId: 'bullionvault',
    exchangeName: 'BullionVault',
    symbol: 'XAU/USD',
    marketKind: 'bullion',
    type: 'change',
    changeMode: 'amount',
    changeThreshold: 90,
    timeFrameSec: 3600,
    updateIntervalSec: 60,
  },
];

export async function loadExamples(monitor: Monitor): Promise<void> {
  monitor.changeSettings({ askedAboutMobileData: true });
  for (const example of EXAMPLES) monitor.create(draftOf({ updateIntervalSec: 30, ...example }));
  await monitor.checkNow();
}
