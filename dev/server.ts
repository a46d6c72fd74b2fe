import cors from '@fastify/cors';

import { runServer } from '../server/src/run-server';

// The browser preview has another origin than the API. The preflight allows the requested headers.
await runServer((server) => {
  server.register(cors, { methods: ['GET', 'HEAD', 'PUT', 'DELETE'] });
});
