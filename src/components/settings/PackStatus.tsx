import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { usePackManager } from '@/context/PackContext';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { usePackUpdate } from '@/hooks/usePackUpdate';
import { useSetting } from '@/hooks/useSetting';
import { useStore } from '@/hooks/useStore';
import { formatMegabytes } from '@/i18n/format';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** The state of the Pro content, and the one action that applies in it. */
export function PackStatus() {
  const { t } = useTranslation();
  const language = useLanguage();
  const packManager = usePackManager();
  const download = useStore(packManager.download);
  const pack = useStore(packManager.installedPack);
  const [contentVersion] = useSetting('contentVersion');
  const updatePack = usePackUpdate();
  const runGuarded = useDoubleTapGuard();
  if (!updatePack) return <Notice message={t('pack.unavailable')} />;

  const isComplete = pack?.missingFiles.size === 0;
  const installedNotice = <Notice message={t('pack.installed', { contentVersion })} />;
  const startUpdate = () => runGuarded(updatePack);
  const cancelButton = (
    <Button
      variant="secondary"
      label={t('common.cancel')}
      onPress={() => runGuarded(() => packManager.cancelDownload())}
    />
  );

  switch (download.status) {
    case 'checking':
      return (
        <>
          <Text>{t('pack.checking')}</Text>
          <ProgressBar fraction={0} />
          {cancelButton}
        </>
      );
    case 'downloading':
      return (
        <>
          <Text>
            {t('pack.downloading', {
              received: formatMegabytes(download.receivedBytes, language),
              total: formatMegabytes(download.totalBytes, language),
            })}
          </Text>
          <ProgressBar fraction={download.receivedBytes / download.totalBytes} />
          {cancelButton}
        </>
      );
    case 'failed':
      return (
        <>
          {isComplete && installedNotice}
          <Notice isError message={t(`pack.error.${download.errorCode}`)} />
          <Button label={t('common.retry')} onPress={startUpdate} />
        </>
      );
  }
  if (!isComplete) {
    return (
      <>
        <Notice message={t(pack ? 'pack.filesMissing' : 'pack.notInstalled')} />
        <Button label={t(pack ? 'pack.downloadAgain' : 'pack.retryDownload')} onPress={startUpdate} />
      </>
    );
  }
  return (
    <>
      {installedNotice}
      <Button variant="secondary" label={t('pack.check')} onPress={startUpdate} />
    </>
  );
}
