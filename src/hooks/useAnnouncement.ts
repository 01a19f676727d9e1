import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';

/** Announces `message` whenever it appears on the focused screen. */
export function useAnnouncement(message: string | null | undefined): void {
  const { screenReader } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused) screenReader.announce(message);
  }, [message, isFocused, screenReader]);
}
