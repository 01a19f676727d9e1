import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeFiles } from '../test/pack/packBuilders';
import { type PackServer, startPackServer } from './packServer';

const SONG_PATH = '/pack/v1/jay/song.mp3';

let temporaryDirectory: string;
let packDirectory: string;
let server: PackServer;

beforeEach(async () => {
  temporaryDirectory = mkdtempSync(join(tmpdir(), 'pirol-server-'));
  packDirectory = join(temporaryDirectory, 'pack');
  writeFiles(temporaryDirectory, {
    'outside.txt': 'outside',
    'pack/manifest.json': '{}',
    'pack/v1/jay/song.mp3': '0123456789',
  });
  server = await startPackServer({ packDirectory, port: 0, host: '127.0.0.1' });
});
afterEach(async () => {
  await server.close();
  rmSync(temporaryDirectory, { recursive: true });
});

function fetchPath(path: string, init?: RequestInit): Promise<Response> {
  return fetch(`http://127.0.0.1:${server.port}${path}`, init);
}

async function fetchStatus(path: string): Promise<number> {
  return (await fetchPath(path)).status;
}

async function fetchBody(path: string): Promise<string> {
  return (await fetchPath(path)).text();
}

describe('files', () => {
  it('serves a file with its MIME type', async () => {
    const response = await fetchPath(SONG_PATH);

    expect(response.headers.get('Content-Type')).toBe('audio/mpeg');
    expect(await response.text()).toBe('0123456789');
  });

  it('serves a byte range', async () => {
    const response = await fetchPath(SONG_PATH, { headers: { Range: 'bytes=2-4' } });

    expect(response.status).toBe(206);
    expect(await response.text()).toBe('234');
  });

  it.each(['GET', 'OPTIONS'])('allows any origin for %s', async (method) => {
    const response = await fetchPath(SONG_PATH, { method });

    expect(response.ok).toBe(true);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  });

  it.each(['/pack/v1/owl/song.mp3', '/pack/v1', '/manifest.json'])('returns 404 for %s', async (path) => {
    expect(await fetchStatus(path)).toBe(404);
  });

  it.each([null, 'truncate'] as const)(
    'refuses a path outside packDirectory with the fault %s',
    async (faultType) => {
      server.setFault(faultType);

      expect(await fetchStatus('/pack/..%2Foutside.txt')).toBe(403);
    },
  );

  it('rejects when the port is in use', async () => {
    const startup = startPackServer({ packDirectory, port: server.port, host: '127.0.0.1' });

    await expect(startup).rejects.toMatchObject({ code: 'EADDRINUSE' });
  });
});

describe('faults', () => {
  it.each([
    ['500', 500],
    ['404', 404],
  ] as const)('returns the status %s', async (faultType, expectedStatus) => {
    server.setFault(faultType);

    expect(await fetchStatus(SONG_PATH)).toBe(expectedStatus);
  });

  it('stalls after half of the body', async () => {
    server.setFault('stall');

    const response = await fetchPath(SONG_PATH);
    const chunk = await response.body?.getReader().read();

    expect(response.headers.get('Content-Length')).toBe('10');
    expect(chunk?.value).toHaveLength(5);
  });

  it('resets the connection', async () => {
    server.setFault('reset');

    await expect(fetchBody(SONG_PATH)).rejects.toMatchObject({ name: 'TypeError' });
  });

  it('truncates the body to half', async () => {
    server.setFault('truncate');

    expect(await fetchBody(SONG_PATH)).toBe('01234');
  });

  it('corrupts the body and keeps its size', async () => {
    server.setFault('corrupt');

    const response = await fetchPath(SONG_PATH);

    expect(Buffer.from(await response.arrayBuffer()).toString('hex')).toBe('cfcecdcccbcac9c8c7c6');
  });

  it('returns the HTML page of a captive portal', async () => {
    server.setFault('captivePortal');

    expect(await fetchBody('/pack/manifest.json')).toMatch(/^<!doctype html>/);
  });

  it('applies a fault only to paths that end with pathSuffix', async () => {
    server.setFault('500', '.mp3');

    expect(await fetchStatus('/pack/manifest.json')).toBe(200);
  });
});

describe('/fault', () => {
  it('sets a fault on PUT', async () => {
    await fetchPath('/fault?type=500&pathSuffix=.mp3', { method: 'PUT' });

    expect([await fetchStatus(SONG_PATH), await fetchStatus('/pack/manifest.json')]).toEqual([500, 200]);
  });

  it('returns the fault on GET', async () => {
    server.setFault('stall', '.mp3');

    expect(JSON.parse(await fetchBody('/fault'))).toEqual({ fault: { type: 'stall', pathSuffix: '.mp3' } });
  });

  it('clears the fault on DELETE', async () => {
    server.setFault('500');

    await fetchPath('/fault', { method: 'DELETE' });

    expect(await fetchStatus(SONG_PATH)).toBe(200);
  });

  it('lists the valid types for an unknown type', async () => {
    const response = await fetchPath('/fault?type=slow', { method: 'PUT' });

    expect(response.status).toBe(400);
    expect(await response.text()).toBe(
      'Unknown type=slow: expected 500, 404, stall, reset, truncate, corrupt, captivePortal\n',
    );
  });
});
