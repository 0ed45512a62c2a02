import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cardSurface, colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { DialogLayer } from './DialogLayer';
import { InsideSheetContext } from './MapSheet';
import { OverlayHeader } from './OverlayHeader';

interface DialogProps {
  title: string;
  message?: string;
  /** Called by the close button, the backdrop, Escape and Android's Back button. */
  onClose: () => void;
  maxWidth?: number;
  children: ReactNode;
}

/** A modal dialog, open while mounted. */
export function Dialog({
  title,
  message,
  onClose,
  maxWidth = sizes.sheetMaxWidth,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const marginVertical = Math.max(insets.top, insets.bottom) + spacing.xl;

  return (
    <DialogLayer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <Backdrop onPress={onClose} />
        <View testID="dialog" style={[styles.dialog, { maxWidth, marginVertical }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <OverlayHeader title={title} onClose={onClose} />
            {message ? <AppText color="textMuted">{message}</AppText> : null}
            <InsideSheetContext value={false}>{children}</InsideSheetContext>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  dialog: {
    ...cardSurface,
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.md, padding: 20, paddingTop: spacing.md },
});
