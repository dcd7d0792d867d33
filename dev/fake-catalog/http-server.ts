import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { FakeCatalog } from './fake-catalog';

export type FakeCatalogServer = { url: string; close: () => Promise<void> };

/** Serves `catalog` over HTTP on a free loopback port. */
export async function startFakeCatalogServer(catalog: FakeCatalog): Promise<FakeCatalogServer> {
  const server = createServer((request, response) => {
    const reply = catalog.handleRequest(new URL(request.url ?? '/', 'http://127.0.0.1'));
    if (reply === 'hang') return;
    if (reply === 'drop') response.write('[{"id":', () => response.destroy());
    else response.writeHead(reply.status, { 'Content-Type': reply.contentType }).end(reply.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
