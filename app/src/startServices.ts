import { Monitor } from './monitor/Monitor';
import type { Ports } from './ports/Ports';
import type { Services } from './state/services';

/** The background entry: all that runs after a reboot, with or without a screen. */
export function startServices(ports: Ports): Services {
  const monitor = new Monitor(ports);
  monitor.start().catch(console.error);
  return { monitor, ports };
}
