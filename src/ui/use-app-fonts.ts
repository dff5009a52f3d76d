import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { useFonts } from 'expo-font';

import { FONTS } from './tokens';

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: Barlow_400Regular,
    [FONTS.medium]: Barlow_500Medium,
    [FONTS.semibold]: Barlow_600SemiBold,
    [FONTS.bold]: Barlow_700Bold,
  });
  return isLoaded || error !== null;
}
