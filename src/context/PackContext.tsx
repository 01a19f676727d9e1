import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { useStoreSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import type { PackManager } from '@/pack/PackManager';
import { createRequiredContext } from './createRequiredContext';
import { useTranslation } from './LanguageContext';

const [PackContext, usePackManager] = createRequiredContext<PackManager>('PackContext');
export { usePackManager };

type Props = { packManager: PackManager; children: ReactNode };

/** Reports the end of a download on whichever screen is open. */
export function PackProvider({ packManager, children }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isDownloading = useStoreSelector(packManager.download, ({ status }) => status === 'downloading');

  useEffect(
    () =>
      packManager.download.subscribe(() => {
        const { status } = packManager.download.getState();
        if (status === 'installed') showToast(t('pack.installedToast'));
        if (status === 'failed') showToast(t('pack.failedToast'));
        if (status === 'upToDate') showToast(t('pack.upToDate'));
      }),
    [packManager, showToast, t],
  );

  return (
    <PackContext value={packManager}>
      {children}
      {isDownloading && <KeepAwake />}
    </PackContext>
  );
}

/** Auto-lock would suspend the app and fail the download. */
function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
