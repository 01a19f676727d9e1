import { useEffect, useState } from 'react';
import type { Billing } from '@/billing/Billing';
import { PackManager } from '@/pack/PackManager';
import type { AppServices } from '@/services/AppServices';
import { loadAppStorage, type AppStorage } from '@/storage/appStorage';

type AppData = { storage: AppStorage; packManager: PackManager };

/** Returns `null` until the stored documents and the installed pack are loaded. */
export function useAppData(services: AppServices): AppData | null {
  const [appData, setAppData] = useState<AppData | null>(null);
  useEffect(() => void loadAppData(services).then(setAppData), [services]);
  return appData;
}

async function loadAppData({ keyValueStore, getNow, packStore, billing }: AppServices): Promise<AppData> {
  const storage = await loadAppStorage(keyValueStore, getNow);
  const packManager = new PackManager(packStore, storage);
  await packManager.loadPack();
  if (billing) void applyUnlockState(billing, storage);
  return { storage, packManager };
}

/** Applies a purchase that completed while the app was closed. Neither `false` nor an error revokes an unlock. */
async function applyUnlockState(billing: Billing, { settings, logError }: AppStorage): Promise<void> {
  try {
    if (await billing.getUnlockState()) settings.update((current) => ({ ...current, proUnlocked: true }));
  } catch (error) {
    logError('getUnlockState failed', error);
  }
}
