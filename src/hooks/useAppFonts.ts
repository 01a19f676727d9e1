import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_400Regular_Italic } from '@expo-google-fonts/source-sans-3/400Regular_Italic';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import type { LogError } from '@/storage/errorLog';
import { fonts } from '@/theme';

/** Returns true once loading has ended. After an error, text uses the system font. */
export function useAppFonts(logError: LogError | undefined): boolean {
  const [isLoaded, error] = useFonts({
    ...(FontAwesome5 as { font: Record<string, number> }).font,
    [fonts.title]: Fraunces_600SemiBold,
    [fonts.regular]: SourceSans3_400Regular,
    [fonts.italic]: SourceSans3_400Regular_Italic,
    [fonts.semiBold]: SourceSans3_600SemiBold,
  });
  useEffect(() => {
    if (error) logError?.('Failed to load fonts', error);
  }, [error, logError]);
  return isLoaded || error !== null;
}
