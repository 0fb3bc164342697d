import type { Ports } from '../src/ports/Ports';

/** The ports that Android and iOS fill differently. */
export type PlatformPorts = Pick<
  Ports,
  'clock' | 'notifier' | 'notices' | 'ringtones' | 'readiness'
>;
