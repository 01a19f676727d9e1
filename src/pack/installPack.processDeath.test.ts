import {
  enableFakeTimeouts,
  PackFixture,
  STORE_TYPES,
  VERSION_1_FILES,
  VERSION_2_FILES,
} from '../../test/pack/packFixture';
import { installUntilProcessDeath } from '../../test/pack/processDeath';
import { removeStaleDirectories } from './installedPack';

// The pack has nine files.
const STEPS_BEFORE_COMMIT = [
  { operation: 'getFreeBytes', callCount: 1 },
  { operation: 'downloadFile', callCount: 1 },
  { operation: 'downloadFile', callCount: 9 },
  { operation: 'hashFile', callCount: 1 },
  { operation: 'hashFile', callCount: 9 },
  { operation: 'readText', callCount: 1 },
  { operation: 'moveDirectory', callCount: 1 },
] as const;
const COMMIT_STEP = { operation: 'savePointer', callCount: 1 } as const;

describe.each(STORE_TYPES)('process death with the %s store', (storeType) => {
  let fixture: PackFixture;

  beforeEach(async () => {
    enableFakeTimeouts();
    fixture = await PackFixture.start(storeType);
  });
  afterEach(() => fixture.close());

  async function restartApp() {
    fixture.store = fixture.createStore();
    await removeStaleDirectories(fixture.store, fixture.pointer?.directoryName ?? null);
    return { files: await fixture.readInstalledFiles(), directories: await fixture.store.listDirectories() };
  }

  describe('during a first installation', () => {
    it.each(STEPS_BEFORE_COMMIT)('leaves no pack after call $callCount of $operation', async (step) => {
      await installUntilProcessDeath(fixture, step);

      expect(await restartApp()).toEqual({ files: null, directories: [] });
    });

    it('leaves the new pack after savePointer', async () => {
      await installUntilProcessDeath(fixture, COMMIT_STEP);

      expect(await restartApp()).toEqual({ files: VERSION_2_FILES, directories: ['v2-a'] });
    });

    it.each(STEPS_BEFORE_COMMIT)('allows a retry after call $callCount of $operation', async (step) => {
      await installUntilProcessDeath(fixture, step);
      await restartApp();

      await fixture.installPack(VERSION_2_FILES, 2, { installId: 'b' });

      expect(await fixture.readInstalledFiles()).toEqual(VERSION_2_FILES);
    });
  });

  describe('during an update', () => {
    beforeEach(() => fixture.installPack(VERSION_1_FILES, 1));

    it.each(STEPS_BEFORE_COMMIT)('leaves the old pack after call $callCount of $operation', async (step) => {
      await installUntilProcessDeath(fixture, step);

      expect(await restartApp()).toEqual({ files: VERSION_1_FILES, directories: ['v1-a'] });
    });

    it('leaves the new pack after savePointer', async () => {
      await installUntilProcessDeath(fixture, COMMIT_STEP);

      expect(await restartApp()).toEqual({ files: VERSION_2_FILES, directories: ['v2-a'] });
    });

    it('leaves the new pack when the old one is partly deleted', async () => {
      await installUntilProcessDeath(fixture, COMMIT_STEP);
      fixture.deletePath('v1-a/jay');

      expect(await restartApp()).toEqual({ files: VERSION_2_FILES, directories: ['v2-a'] });
    });
  });
});
