import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType, RefAttributes } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** A text input that lifts its sheet above the keyboard. */
export const SheetTextInput = BottomSheetTextInput as ComponentType<
  TextInputProps & RefAttributes<TextInput>
>;
