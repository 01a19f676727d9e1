import { Linking } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useStorage } from '@/context/StorageContext';
import { useToast } from './useToast';

/** Returns a function that opens a web address in the system browser and ignores other schemes. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { logError } = useStorage();
  const showToast = useToast();
  return (url) => {
    if (!/^https?:\/\//.test(url)) return;
    Linking.openURL(url).catch((error: unknown) => {
      logError(`Failed to open url=${url}`, error);
      showToast(t('common.linkFailed'));
    });
  };
}
