export type FontWeightName = 'medium' | 'bold' | 'heavy';

interface TextVariantStyle {
  fontSize: number;
  /** At least 1.25 em, since Ethiopic letters are taller than Latin ones. */
  lineHeight: number;
  weight: FontWeightName;
}

export const textVariants = {
  hero: { fontSize: 72, lineHeight: 90, weight: 'heavy' },
  display: { fontSize: 42, lineHeight: 54, weight: 'heavy' },
  figure: { fontSize: 30, lineHeight: 38, weight: 'heavy' },
  title: { fontSize: 24, lineHeight: 32, weight: 'heavy' },
  heading: { fontSize: 20, lineHeight: 28, weight: 'heavy' },
  button: { fontSize: 17, lineHeight: 23, weight: 'heavy' },
  strong: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 23, weight: 'medium' },
  label: { fontSize: 14, lineHeight: 20, weight: 'bold' },
  caption: { fontSize: 14, lineHeight: 20, weight: 'medium' },
  small: { fontSize: 12, lineHeight: 17, weight: 'medium' },
} as const satisfies Record<string, TextVariantStyle>;
export type TextVariant = keyof typeof textVariants;
