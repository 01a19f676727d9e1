import { loadAppStorage } from '@/storage/appStorage';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { FakePackStore } from '../../test/pack/FakePackStore';
import { buildPackMedia } from '../../test/pack/packBuilders';
import { PackManager } from './PackManager';

const PACK_URL = 'https://content.test/pack';

let packStore, keyValueStore;

async function startManager() {
  const manager = new PackManager(packStore, await loadAppStorage(keyValueStore, () => new Date()));
  await manager.loadPack();
  return manager;
}

beforeEach(() => {
  keyValueStore = new FakeKeyValueStore();
  packStore = new FakePackStore();
  packStore.publishPack(buildPackMedia(['upupa-epops']), 1);
});

it('runs one download for a double tap', async () => {
  const manager = await startManager();

  await Promise.all([manager.updatePack(PACK_URL, 'first'), manager.updatePack(PACK_URL, 'second')]);

  expect(packStore.requestedUrls.filter((url) => url.endsWith('manifest.json'))).toHaveLength(1);
});

it('keeps the installed pack while the settings are unreadable', async () => {
  await (await startManager()).updatePack(PACK_URL, 'first');
  keyValueStore.unreadableKeys.add('pirol.settings.v1');

  await startManager();

  expect(await packStore.listDirectories()).toEqual(['v1-first']);
});

it('starts with the old pack alone after the pointer of an update was not saved', async () => {
  const manager = await startManager();
  await manager.updatePack(PACK_URL, 'first');
  packStore.publishPack(buildPackMedia(['upupa-epops']), 2);
  keyValueStore.shouldFailWrite = () => true;
  await manager.updatePack(PACK_URL, 'second');

  await startManager();

  expect(await packStore.listDirectories()).toEqual(['v1-first']);
});
