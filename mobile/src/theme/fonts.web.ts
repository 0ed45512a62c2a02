import interMedium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import interBold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import interHeavy from '@fontsource/inter/files/inter-latin-800-normal.woff2';
import ethiopicMedium from '@fontsource/noto-sans-ethiopic/files/noto-sans-ethiopic-ethiopic-500-normal.woff2';
import ethiopicBold from '@fontsource/noto-sans-ethiopic/files/noto-sans-ethiopic-ethiopic-700-normal.woff2';
import ethiopicHeavy from '@fontsource/noto-sans-ethiopic/files/noto-sans-ethiopic-ethiopic-800-normal.woff2';
import type { FontWeightName } from './typography';

/** Single-script WOFF2 subsets, which are a much smaller download than the phone's TTF files. */
export const fontAssets = {
  'Inter-medium': interMedium,
  'Inter-bold': interBold,
  'Inter-heavy': interHeavy,
  'NotoSansEthiopic-medium': ethiopicMedium,
  'NotoSansEthiopic-bold': ethiopicBold,
  'NotoSansEthiopic-heavy': ethiopicHeavy,
};

/** A browser falls back glyph by glyph, so one list serves both scripts. */
export function getFontFamily(weight: FontWeightName): string {
  return `Inter-${weight}, NotoSansEthiopic-${weight}, sans-serif`;
}
