// The icon script and the app config read these brand colours too, so they are kept in JSON.
import daisy from './daisy.json';

export const colors = {
  background: daisy.backgroundColor,
  sheet: '#121212',
  card: '#18181B',
  border: '#27272A',
  /** Sheet handles, chart bars and switch tracks. */
  control: '#3F3F46',
  /** The outline of an unselected star or checkbox. Too dark for text. */
  outline: '#71717A',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  transparent: 'transparent',

  text: '#F4F4F5',
  textMuted: '#A1A1AA',
  /** Text on `brand` or on a light surface. */
  textInverse: '#09090B',
  white: '#FFFFFF',

  brand: daisy.petalColor,
  brandDark: daisy.centreColor,
  pickup: '#3B82F6',
  destination: '#EF4444',
  online: '#10B981',
  info: '#38BDF8',
  danger: '#EF4444',
  dangerText: '#F87171',
  /** A fill that keeps a contrast of 4.5 with white text. */
  dangerFill: '#DC2626',

  brandHalo: 'rgba(251, 191, 36, 0.25)',
  pickupHalo: 'rgba(59, 130, 246, 0.22)',
  dangerHalo: 'rgba(239, 68, 68, 0.28)',
} as const;
export type ColorName = keyof typeof colors;

/** Tinted surfaces for badges, notices and cards, each with a readable text colour. */
export const tones = {
  neutral: { surface: colors.border, border: colors.control, text: 'text' },
  brand: { surface: '#2E2611', border: '#6B5312', text: 'brand' },
  success: { surface: '#0F2921', border: '#14573F', text: 'online' },
  info: { surface: '#132733', border: '#164E6B', text: 'info' },
  danger: { surface: '#2A1215', border: '#7F1D1D', text: 'dangerText' },
} as const satisfies Record<string, { surface: string; border: string; text: ColorName }>;
export type Tone = keyof typeof tones;
