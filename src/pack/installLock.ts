import { PackError } from './packError';
import type { PackStore } from './packStore';

const lockedStores = new WeakSet<PackStore>();

export function isInstallRunning(store: PackStore): boolean {
  return lockedStores.has(store);
}

/** Refuses a concurrent installation, because each one ends by deleting every directory but its own. */
export async function runWithInstallLock(store: PackStore, runInstall: () => Promise<void>): Promise<void> {
  if (isInstallRunning(store))
    throw new PackError('storage', 'Another installation is running on this store');

  lockedStores.add(store);
  try {
    await runInstall();
  } finally {
    lockedStores.delete(store);
  }
}
