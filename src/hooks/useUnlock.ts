import { useState } from 'react';
import { useTranslation } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { usePackUpdate } from './usePackUpdate';
import { useSetting } from './useSetting';

type UnlockFailure = 'cancelled' | 'failed' | 'notPurchased' | 'restoreFailed';

/** Returns `null` in a build that cannot sell or deliver Pro. */
export function useUnlock(onUnlocked: () => void) {
  const { t } = useTranslation();
  const { billing, screenReader } = useServices();
  const { logError } = useStorage();
  const [, setProUnlocked] = useSetting('proUnlocked');
  const updatePack = usePackUpdate();
  const runGuarded = useDoubleTapGuard();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<UnlockFailure | null>(null);
  if (!billing || !updatePack) return null;

  const requestUnlock = async (
    callBilling: () => Promise<'ok' | UnlockFailure>,
    resultOnError: UnlockFailure,
  ) => {
    setFailure(null);
    setIsPending(true);
    const result = await callBilling().catch((error: unknown) => {
      logError('Billing request failed', error);
      return resultOnError;
    });
    setIsPending(false);
    if (result === 'ok') {
      setProUnlocked(true);
      updatePack();
      onUnlocked();
    } else {
      setFailure(result);
    }
    screenReader.announce(t(`unlock.result.${result}`));
  };
  const callRestore = async () => ((await billing.restore()) ? 'ok' : 'notPurchased');

  return {
    isPending,
    failure,
    purchaseUnlock: () => runGuarded(() => void requestUnlock(() => billing.purchaseUnlock(), 'failed')),
    restoreUnlock: () => runGuarded(() => void requestUnlock(callRestore, 'restoreFailed')),
  };
}
