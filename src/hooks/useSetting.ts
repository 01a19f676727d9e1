import { useCallback } from 'react';
import { useStorage } from '@/context/StorageContext';
import type { AppSettings } from '@/storage/appSettings';
import { useStoreSelector } from './useStore';

export function useSetting<Key extends keyof AppSettings>(key: Key) {
  const { settings } = useStorage();
  const value = useStoreSelector(settings, (current) => current[key]);
  const setValue = useCallback(
    (nextValue: AppSettings[Key]) => settings.update((current) => ({ ...current, [key]: nextValue })),
    [settings, key],
  );
  return [value, setValue] as const;
}
