import { useCallback } from 'react';
import Toast from 'react-native-toast-message';
import { useServices } from '@/context/ServicesContext';

const MIN_VISIBLE_MS = 3000;
const VISIBLE_MS_PER_CHARACTER = 70;

export function useToast(): (message: string) => void {
  const { screenReader } = useServices();
  return useCallback(
    (message) => {
      Toast.show({
        text1: message,
        visibilityTime: Math.max(MIN_VISIBLE_MS, message.length * VISIBLE_MS_PER_CHARACTER),
      });
      screenReader.announce(message);
    },
    [screenReader],
  );
}
