import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';

const FONT_SOURCES = {
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};

/** Font family per weight, for libraries that take no class names. */
export const FONT_FAMILIES = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extrabold: 'Manrope_800ExtraBold',
} satisfies Record<string, keyof typeof FONT_SOURCES>;

/** Loads the bundled fonts. Returns true once they have loaded or failed to load. */
export function useAreFontsReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return areFontsLoaded || fontError !== null;
}
