/** Calls `onPress` when `key` is pressed. Only a browser reports keys outside a text field. */
export function useKeyboardShortcut(_key: string, _onPress: () => void): void {}
