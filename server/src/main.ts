import { buildServer } from './buildServer';
import { ccxtSources } from './ccxtSource';
import { Feeds } from './Feeds';

const { PORT = '3000', HOST = '127.0.0.1', EXCHANGE_RELAY_URL } = process.env;
const server = await buildServer(new Feeds(ccxtSources(EXCHANGE_RELAY_URL)));
await server.listen({ port: Number(PORT), host: HOST });
