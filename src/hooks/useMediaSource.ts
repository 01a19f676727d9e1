import type { MediaSource } from '@/audio/AudioPlayer';
import { usePackManager } from '@/context/PackContext';
import { useServices } from '@/context/ServicesContext';

/** Returns a function that resolves a catalog file path, in the bundle or in the pack installed at call time. */
export function useMediaSource(): (file: string) => MediaSource {
  const { bundledCatalog, packStore } = useServices();
  const { installedPack } = usePackManager();

  return (file) => {
    const assetId = bundledCatalog.assetIds[file];
    if (assetId !== undefined) return assetId;
    const pack = installedPack.getState();
    if (!pack) throw new Error(`file=${file} is not bundled and no pack is installed`);
    return packStore.getFileUri(pack.directoryName, file);
  };
}
