import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';

export const HANDLE_HEIGHT = 24;
/** Keeps the floating buttons at the top of the map reachable. */
export const TOP_CLEARANCE = sizes.touchTarget + spacing.xl;

export function SheetHandle(): ReactElement {
  return (
    <View style={sheetStyles.handle}>
      <View style={sheetStyles.handleIndicator} />
    </View>
  );
}

export const sheetStyles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  column: { flex: 1, pointerEvents: 'box-none' },
  wideColumn: { width: sizes.sheetMaxWidth, marginLeft: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleIndicator: {
    width: 42,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  surface: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
});
