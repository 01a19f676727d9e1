import type { PackPointer } from '@/pack/installPack';
import type { PackStore } from '@/pack/packStore';
import { type PackFixture, VERSION_2_FILES } from './packFixture';

type InstallStep = { operation: keyof PackStore | 'savePointer'; callCount: number };

/**
 * Installs version 2 until `lastStep` has completed. From then on no operation starts or returns, so the
 * installer runs neither its next step nor any `catch` or `finally` block, as in a killed process.
 */
export async function installUntilProcessDeath(fixture: PackFixture, lastStep: InstallStep): Promise<void> {
  const startedCalls: Promise<unknown>[] = [];
  let remainingCallCount = lastStep.callCount;

  await new Promise<void>((reportDeath, reject) => {
    function haltProcess(): Promise<never> {
      reportDeath();
      return new Promise(() => {});
    }

    function wrapOperation<Args extends unknown[], Result>(
      operation: InstallStep['operation'],
      runOperation: (...args: Args) => Promise<Result>,
    ) {
      return async (...args: Args) => {
        if (remainingCallCount <= 0) await haltProcess();
        const call = runOperation(...args);
        startedCalls.push(call);
        const result = await call;
        if (operation === lastStep.operation) remainingCallCount -= 1;
        if (remainingCallCount <= 0) await haltProcess();
        return result;
      };
    }

    const store: PackStore = {
      ...fixture.store,
      getFreeBytes: wrapOperation('getFreeBytes', fixture.store.getFreeBytes),
      downloadFile: wrapOperation('downloadFile', fixture.store.downloadFile),
      getFileSize: wrapOperation('getFileSize', fixture.store.getFileSize),
      hashFile: wrapOperation('hashFile', fixture.store.hashFile),
      readText: wrapOperation('readText', fixture.store.readText),
      moveDirectory: wrapOperation('moveDirectory', fixture.store.moveDirectory),
      deleteDirectory: wrapOperation('deleteDirectory', fixture.store.deleteDirectory),
    };
    const savePointer = wrapOperation('savePointer', async (pointer: PackPointer) => {
      fixture.pointer = pointer;
    });

    fixture.installPack(VERSION_2_FILES, 2, { store, savePointer }).then(() => {
      reject(new Error(`Installation finished without reaching lastStep=${JSON.stringify(lastStep)}`));
    }, reject);
  });

  // A killed process cannot write after the restart.
  await Promise.allSettled(startedCalls);
}
