// A browser scrolls a focused input into view itself, and BottomSheetTextInput throws there.
export { TextInput as SheetTextInput } from 'react-native';
