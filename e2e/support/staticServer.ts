import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import serveStatic from 'serve-static';

/** Serves an exported web build on a free loopback port. */
export async function startStaticServer(directory: string): Promise<{ url: string; close: () => void }> {
  const serveFile = serveStatic(directory, { maxAge: '1h' });
  const server = createServer((request, response) => {
    serveFile(request, response, () => response.writeHead(404).end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
