import { useEffect } from 'react';

export function useKeyboardShortcut(key: string, onPress: () => void): void {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === key) onPress();
    }
    // A focused TextInput stops its key events from bubbling.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [key, onPress]);
}
