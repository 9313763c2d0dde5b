import Ionicons from '@expo/vector-icons/Ionicons';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { Geist_800ExtraBold } from '@expo-google-fonts/geist/800ExtraBold';
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';

import { FONT_FAMILIES } from './typography';

/** The argument for expo-font's `useFonts`. The icon font is included so that icons never pop in. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Geist_400Regular,
  [FONT_FAMILIES.medium]: Geist_500Medium,
  [FONT_FAMILIES.semibold]: Geist_600SemiBold,
  [FONT_FAMILIES.bold]: Geist_700Bold,
  [FONT_FAMILIES.extrabold]: Geist_800ExtraBold,
  [FONT_FAMILIES.mono]: GeistMono_500Medium,
  ...Ionicons.font,
};
