import { ChivoMono_400Regular } from '@expo-google-fonts/chivo-mono/400Regular';
import { ChivoMono_700Bold } from '@expo-google-fonts/chivo-mono/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

import { fontFamilies } from './tokens';

export const fontAssets = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semiBold]: Inter_600SemiBold,
  [fontFamilies.extraBold]: Inter_800ExtraBold,
  [fontFamilies.monoRegular]: ChivoMono_400Regular,
  [fontFamilies.monoBold]: ChivoMono_700Bold,
};
