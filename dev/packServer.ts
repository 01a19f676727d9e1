import { once } from 'node:events';
import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import serveStatic from 'serve-static';
import { FAULT_TYPES, type FaultType, sendFault } from './packServer/faults';

const PACK_ROUTE = '/pack';
const FAULT_ROUTE = '/fault';

type PackServerOptions = {
  /** Contains manifest.json and v<contentVersion>/. */
  packDirectory: string;
  /** 0 selects a free port. */
  port: number;
  host: string;
};

export type PackServer = {
  port: number;
  /** Applies `type` to each file whose path ends with `pathSuffix` (default: all files); null clears it. */
  setFault: (type: FaultType | null, pathSuffix?: string) => void;
  close: () => Promise<void>;
};

/**
 * Serves `packDirectory` under /pack/. A fault can also be set over HTTP:
 *
 *     curl -X PUT 'http://localhost:PORT/fault?type=stall&pathSuffix=.mp3'
 *     curl -X DELETE http://localhost:PORT/fault
 */
export async function startPackServer({ packDirectory, port, host }: PackServerOptions): Promise<PackServer> {
  const serveFile = serveStatic(packDirectory, { index: false, redirect: false, fallthrough: false });
  let fault: { type: FaultType; pathSuffix: string } | null = null;

  function setFault(type: FaultType | null, pathSuffix = '') {
    fault = type === null ? null : { type, pathSuffix };
  }

  function handleFaultRequest(request: IncomingMessage, response: ServerResponse, { searchParams }: URL) {
    if (request.method === 'PUT') {
      const requestedType = searchParams.get('type');
      const type = FAULT_TYPES.find((faultType) => faultType === requestedType);
      if (!type) {
        response.writeHead(400).end(`Unknown type=${requestedType}: expected ${FAULT_TYPES.join(', ')}\n`);
        return;
      }
      setFault(type, searchParams.get('pathSuffix') ?? '');
    }
    if (request.method === 'DELETE') setFault(null);
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(`${JSON.stringify({ fault })}\n`);
  }

  async function handlePackRequest(request: IncomingMessage, response: ServerResponse, { pathname }: URL) {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    response.setHeader('Access-Control-Expose-Headers', '*');
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }

    // URL parsing has removed the dot segments, so the undecoded path stays inside packDirectory.
    const relativePath = pathname.slice(PACK_ROUTE.length);
    const filePath = join(packDirectory, relativePath);
    if (fault && relativePath.endsWith(fault.pathSuffix) && isFile(filePath)) {
      sendFault(response, fault.type, await readFile(filePath));
      return;
    }

    request.url = relativePath;
    serveFile(request, response, (error) => {
      if (response.headersSent) response.destroy();
      else response.writeHead(error?.statusCode ?? 404).end();
    });
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const url = new URL(request.url ?? '/', 'http://localhost');
    if (url.pathname === FAULT_ROUTE) handleFaultRequest(request, response, url);
    else if (url.pathname.startsWith(`${PACK_ROUTE}/`)) await handlePackRequest(request, response, url);
    else response.writeHead(404).end();
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => response.writeHead(500).end(String(error)));
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    setFault,
    async close() {
      server.close();
      // A stalled response would keep the server open.
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

function isFile(filePath: string): boolean {
  return statSync(filePath, { throwIfNoEntry: false })?.isFile() ?? false;
}
