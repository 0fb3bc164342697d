import type { AlarmNotifier } from './AlarmNotifier';
import type { Clock } from './Clock';
import type { Network } from './Network';
import type { Notices } from './Notices';
import type { PriceClient } from './PriceClient';
import type { Readiness } from './Readiness';
import type { Ringtones } from './Ringtones';
import type { BackupFile, KeyValueStore } from './Storage';

export interface SystemLocale {
  languageTag: string;
  /** Where the phone lets it differ from the language's own. */
  decimalSeparator?: string | null;
}

/** What the monitor needs of a phone. */
export interface MonitorPorts {
  clock: Clock;
  network: Network;
  prices: Pick<PriceClient, 'fetchPrices'>;
  store: KeyValueStore;
  backup: BackupFile;
  notifier: AlarmNotifier;
  notices: Notices;
  newId(): string;
  /** The preferred one first. */
  systemLocales(): SystemLocale[];
}

/** What the screens need besides. */
export interface Ports extends MonitorPorts {
  prices: PriceClient;
  ringtones: Ringtones;
  readiness: Readiness;
}
