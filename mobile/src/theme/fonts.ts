import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansEthiopic_500Medium } from '@expo-google-fonts/noto-sans-ethiopic/500Medium';
import { NotoSansEthiopic_700Bold } from '@expo-google-fonts/noto-sans-ethiopic/700Bold';
import { NotoSansEthiopic_800ExtraBold } from '@expo-google-fonts/noto-sans-ethiopic/800ExtraBold';
import type { FontWeightName } from './typography';

const ETHIOPIC_CHARACTER = /[\u1200-\u139F\u2D80-\u2DDF\uAB00-\uAB2F]/;

export const fontAssets = {
  'Inter-medium': Inter_500Medium,
  'Inter-bold': Inter_700Bold,
  'Inter-heavy': Inter_800ExtraBold,
  'NotoSansEthiopic-medium': NotoSansEthiopic_500Medium,
  'NotoSansEthiopic-bold': NotoSansEthiopic_700Bold,
  'NotoSansEthiopic-heavy': NotoSansEthiopic_800ExtraBold,
};

/**
 * A native text view takes one font family and no fallback list. Inter has no Ethiopic glyphs,
 * while Noto Sans Ethiopic also has Latin ones, so it renders mixed-script `text`.
 */
export function getFontFamily(weight: FontWeightName, text: string): string {
  return `${ETHIOPIC_CHARACTER.test(text) ? 'NotoSansEthiopic' : 'Inter'}-${weight}`;
}
