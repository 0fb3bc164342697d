import serveStatic from '@fastify/static';

import { buildSimulatedProxy } from '../market/buildSimulatedProxy';
import { PAGE_FOLDER } from './exportPage';

/** The exported page and a simulated market of its own, on a free port. */
export async function servePage(): Promise<{ url: string; close: () => Promise<void> }> {
  const proxy = await buildSimulatedProxy();
  await proxy.register(serveStatic, { root: PAGE_FOLDER });
  return {
    url: await proxy.listen({ host: '127.0.0.1', port: 0 }),
    close() {
      proxy.server.closeAllConnections();
      return proxy.close();
    },
  };
}
