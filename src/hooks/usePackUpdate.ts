import { usePackManager } from '@/context/PackContext';
import { useServices } from '@/context/ServicesContext';
import { createId } from '@/quiz/random';

/** Returns a function that starts the pack download, or `null` in a build without a pack URL. */
export function usePackUpdate(): (() => void) | null {
  const { packUrl, getNow, random } = useServices();
  const packManager = usePackManager();
  if (!packUrl) return null;
  return () => void packManager.updatePack(packUrl, createId(getNow(), random));
}
