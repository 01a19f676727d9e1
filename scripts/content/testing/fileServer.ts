import path from 'node:path';
import { type PackServer, startPackServer } from '../../../dev/packServer';
import { calculateSha256, writeFileIfChanged } from '../files';
import type { Pin } from '../pinnedSources';

/** Gives each test a loopback server with Range support and fault injection. */
export function setUpFileServer(getDirectory: () => string) {
  let server: PackServer;
  beforeEach(async () => {
    server = await startPackServer({ packDirectory: getDirectory(), port: 0, host: '127.0.0.1' });
  });
  afterEach(() => server.close());

  function publishFile(fileName: string, text: string): Pin {
    const content = Buffer.from(text);
    writeFileIfChanged(path.join(getDirectory(), fileName), content);
    return { url: `http://127.0.0.1:${server.port}/pack/${fileName}`, sha256: calculateSha256(content) };
  }
  const setFault: PackServer['setFault'] = (...args) => server.setFault(...args);
  return { publishFile, setFault };
}
