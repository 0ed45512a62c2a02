import { colors } from './colors';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { small: 8, medium: 12, control: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  control: 56,
  icon: 20,
  /** The width of forms, lists and sheets on a wide screen. */
  contentMaxWidth: 560,
  sheetMaxWidth: 440,
  /** The window width from which sidebars and tables replace the drawer and cards. */
  wideScreenMinWidth: 900,
} as const;

export const cardSurface = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
} as const;
