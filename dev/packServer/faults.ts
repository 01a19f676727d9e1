import type { ServerResponse } from 'node:http';

export const FAULT_TYPES = ['500', '404', 'stall', 'reset', 'truncate', 'corrupt', 'captivePortal'] as const;
export type FaultType = (typeof FAULT_TYPES)[number];

const CAPTIVE_PORTAL_HTML = '<!doctype html><title>Wi-Fi</title><h1>Sign in to use this network</h1>';

/** Answers a request for a file with `content` in the way that `faultType` names. */
export function sendFault(response: ServerResponse, faultType: FaultType, content: Buffer): void {
  const firstHalf = content.subarray(0, Math.floor(content.length / 2));

  switch (faultType) {
    case '500':
    case '404':
      response.writeHead(Number(faultType)).end();
      break;
    case 'stall':
      response.writeHead(200, { 'Content-Length': content.length }).write(firstHalf);
      break;
    case 'reset':
      response.writeHead(200, { 'Content-Length': content.length });
      response.write(firstHalf, () => response.socket?.resetAndDestroy());
      break;
    case 'truncate':
      // Content-Length matches the shortened body, so only the manifest reveals the truncation.
      response.writeHead(200, { 'Content-Length': firstHalf.length }).end(firstHalf);
      break;
    case 'corrupt':
      response.writeHead(200, { 'Content-Length': content.length }).end(content.map((byte) => byte ^ 0xff));
      break;
    case 'captivePortal':
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(CAPTIVE_PORTAL_HTML);
      break;
  }
}
