import { FakePackStore } from '../../test/pack/FakePackStore';
import { enableFakeTimeouts, PackFixture, VERSION_1_FILES } from '../../test/pack/packFixture';
import { fetchManifest } from './manifest';

const SHA256 = 'ab'.repeat(32);

function buildFile(path: string, bytes = 1) {
  return { path, bytes, sha256: SHA256 };
}

function buildFiles(fileCount: number, bytes: number) {
  return Array.from({ length: fileCount }, (_, index) => buildFile(`${index}.mp3`, bytes));
}

/** Adds an empty media index to `files`. */
function buildManifestJson(files: unknown[]) {
  return { contentVersion: 3, files: [buildFile('media.json', 0), ...files] };
}

function fetchManifestJson(json: unknown) {
  const store = new FakePackStore();
  jest.spyOn(store, 'fetchText').mockResolvedValue(JSON.stringify(json));
  return fetchManifest({ store, packUrl: 'https://example.org/pack', signal: new AbortController().signal });
}

async function expectInvalidManifest(json: unknown, expectedMessage: string) {
  await expect(fetchManifestJson(json)).rejects.toMatchObject({
    code: 'invalidManifest',
    message: expect.stringContaining(expectedMessage),
  });
}

describe('manifest validation', () => {
  it('returns the version and the files', async () => {
    const json = { contentVersion: 3, files: [{ path: 'media.json', bytes: 123, sha256: SHA256 }] };

    expect(await fetchManifestJson(json)).toEqual(json);
  });

  it('converts a digest to lower case', async () => {
    const json = buildManifestJson([{ path: 'a.mp3', bytes: 1, sha256: 'CD'.repeat(32) }]);

    expect((await fetchManifestJson(json)).files[1]?.sha256).toBe('cd'.repeat(32));
  });

  it.each([
    '',
    '/a.mp3',
    '../a.mp3',
    'jay/../../a.mp3',
    './a.mp3',
    'jay//a.mp3',
    'jay/',
    'jay\\a.mp3',
    '%2e%2e/a.mp3',
    'file:///a.mp3',
    'a.mp3?v=1',
    'a.mp3\n',
  ])('refuses the path %j', async (path) => {
    await expectInvalidManifest(
      buildManifestJson([buildFile(path)]),
      'files.1.path: expected a relative path',
    );
  });

  it.each(['a.mp3', 'A.mp3'])('refuses %s as a duplicate of a.mp3', async (path) => {
    await expectInvalidManifest(
      buildManifestJson([buildFile('a.mp3'), buildFile(path)]),
      `duplicate path=${path}`,
    );
  });

  it.each([-1, 1.5, 50_000_001])('refuses a file of %d bytes', async (bytes) => {
    await expectInvalidManifest(buildManifestJson([buildFile('a.mp3', bytes)]), 'files.1.bytes');
  });

  it('refuses a malformed digest', async () => {
    await expectInvalidManifest(
      buildManifestJson([{ path: 'a.mp3', bytes: 1, sha256: 'abc' }]),
      'files.1.sha256',
    );
  });

  it.each([0, 1.5, 1e21, '3', null])('refuses the contentVersion %j', async (contentVersion) => {
    await expectInvalidManifest({ ...buildManifestJson([]), contentVersion }, 'contentVersion');
  });

  it('refuses JSON that is not an object', async () => {
    await expectInvalidManifest(null, 'Expected object, received null');
  });

  it('refuses a manifest without a media index', async () => {
    await expectInvalidManifest({ contentVersion: 3, files: [] }, 'missing path=media.json');
  });

  it('accepts 10,000 files', async () => {
    expect((await fetchManifestJson(buildManifestJson(buildFiles(9_999, 1)))).files).toHaveLength(10_000);
  });

  it('refuses 10,001 files', async () => {
    await expectInvalidManifest(buildManifestJson(buildFiles(10_000, 1)), 'at most 10000');
  });

  it('accepts a total of 1 GB', async () => {
    expect((await fetchManifestJson(buildManifestJson(buildFiles(20, 50_000_000)))).files).toHaveLength(21);
  });

  it('refuses a total above 1 GB', async () => {
    const json = buildManifestJson([...buildFiles(20, 50_000_000), buildFile('a.mp3', 1)]);

    await expectInvalidManifest(json, 'totalBytes=1000000001 exceeds 1000000000');
  });
});

describe('the manifest request', () => {
  let fixture: PackFixture;
  let controller: AbortController;

  beforeEach(async () => {
    enableFakeTimeouts();
    controller = new AbortController();
    fixture = await PackFixture.start('expo');
    fixture.publishPack(VERSION_1_FILES, 1);
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    await fixture.close();
  });

  function requestManifest() {
    return fetchManifest({ store: fixture.store, packUrl: fixture.packUrl, signal: controller.signal });
  }

  it.each([
    ['500', 'http'],
    ['404', 'http'],
    ['reset', 'network'],
    ['truncate', 'invalidManifest'],
    ['captivePortal', 'invalidManifest'],
  ] as const)('rejects after the fault %s with the code %s', async (faultType, expectedCode) => {
    fixture.server.setFault(faultType);

    await expect(requestManifest()).rejects.toMatchObject({ code: expectedCode });
  });

  it('rejects a successful status other than 200', async () => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{}', { status: 206 }));

    await expect(requestManifest()).rejects.toMatchObject({ code: 'http' });
  });

  it('rejects with the code network when the server is stopped', async () => {
    await fixture.server.close();

    await expect(requestManifest()).rejects.toMatchObject({ code: 'network' });
  });

  it('times out after 20 s', async () => {
    fixture.server.setFault('stall');
    const request = requestManifest();

    jest.advanceTimersByTime(20_000);

    await expect(request).rejects.toMatchObject({ code: 'timeout' });
  });

  it('rejects with the code cancelled when the signal aborts', async () => {
    fixture.server.setFault('stall');
    const request = requestManifest();

    controller.abort();

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('adds the current time to the URL to bypass the HTTP cache', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    jest.setSystemTime(1234);

    await requestManifest();

    expect(fetchSpy.mock.calls[0]?.[0]).toBe(`${fixture.packUrl}/manifest.json?t=1234`);
  });
});
