import { buildSimulatedProxy } from './buildSimulatedProxy';

const { PORT = '8787', HOST = 'localhost' } = process.env;

void buildSimulatedProxy().then(async (server) => {
  await server.listen({ port: Number(PORT), host: HOST });
  console.log(`The proxy is serving simulated prices at http://${HOST}:${PORT}`);
});
