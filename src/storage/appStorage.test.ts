import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { DOCUMENTS, loadAppStorage } from './appStorage';

const NOW = new Date('2027-04-10T12:00:00.000Z');
const loadStorage = (store) => loadAppStorage(store, () => NOW);

describe.each(Object.entries(DOCUMENTS))('the %s document', (name, { key, defaultValue }) => {
  const fixtureJson = readFileSync(`test/fixtures/storage/${key}.json`, 'utf8').trim();
  const backupKey = `${key}.backup.2027-04-10T12:00:00.000Z`;

  async function expectMovedToBackup(json) {
    const store = new FakeKeyValueStore([[key, json]]);

    const storage = await loadStorage(store);
    await storage[name].save();

    expect(store.values.get(backupKey)).toBe(json);
    expect(store.values.get(key)).not.toBe(json);
  }

  async function loadAndChange(store) {
    const storage = await loadStorage(store);
    storage[name].update(() => structuredClone(defaultValue));
    await storage[name].save();
  }

  it('opens the released fixture whole', async () => {
    const storage = await loadStorage(new FakeKeyValueStore([[key, fixtureJson]]));

    expect(storage[name].getState()).toEqual(JSON.parse(fixtureJson));
  });

  it('is backed up when truncated at any length', async () => {
    const property = fc.asyncProperty(fc.nat(fixtureJson.length - 1), (length) =>
      expectMovedToBackup(fixtureJson.slice(0, length)),
    );
    await fc.assert(property, { seed: 1 });
  });

  it.each(['null', '42', '{"volume":"loud"}', '[[]]'])(
    'is backed up when it has the shape %s',
    expectMovedToBackup,
  );

  it('is backed up when a newer release has added a field', async () => {
    await expectMovedToBackup(fixtureJson.replace('{', '{"addedField":1,'));
  });

  it('is not overwritten after a failed read', async () => {
    const store = new FakeKeyValueStore([[key, fixtureJson]]);
    store.unreadableKeys.add(key);

    await loadAndChange(store);

    expect(store.values.get(key)).toBe(fixtureJson);
  });

  it('is not overwritten when its backup fails', async () => {
    const store = new FakeKeyValueStore([[key, '{"trunc']]);
    store.shouldFailWrite = (writtenKey) => writtenKey === backupKey;

    await loadAndChange(store);

    expect(store.values.get(key)).toBe('{"trunc');
  });
});

it('starts no write while an earlier one is running', async () => {
  const store = new FakeKeyValueStore();
  const { settings } = await loadStorage(store);
  const setItem = jest.spyOn(store, 'setItem').mockReturnValue(new Promise(() => {}));

  for (const volume of [0.1, 0.2]) {
    settings.update((current) => ({ ...current, volume }));
    await new Promise(setImmediate);
  }

  expect(setItem).toHaveBeenCalledTimes(1);
});

it('keeps the newest 100 log entries', async () => {
  const { errorLog, logError } = await loadStorage(new FakeKeyValueStore());

  for (let index = 1; index <= 150; index++) logError('Failure', index);

  expect(errorLog.getState()).toHaveLength(100);
  expect(errorLog.getState()[0].message).toBe('Failure: 150');
});

const releasedSessions = JSON.parse(
  readFileSync('test/fixtures/storage/pirol.progress.v1.sessions.json', 'utf8'),
);

it.each(releasedSessions)('opens a released session of the mode $mode', async (session) => {
  const json = JSON.stringify({ session, stats: {}, history: [], schedule: {}, confusions: [] });

  const { progress } = await loadStorage(new FakeKeyValueStore([['pirol.progress.v1', json]]));

  expect(progress.getState().session).toEqual(session);
});
