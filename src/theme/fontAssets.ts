import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';

import { fontFamilies } from './tokens';

export const fontAssets = {
  [fontFamilies.serif]: PlayfairDisplay_600SemiBold,
  [fontFamilies.regular]: SourceSans3_400Regular,
  [fontFamilies.semibold]: SourceSans3_600SemiBold,
  [fontFamilies.bold]: SourceSans3_700Bold,
};
