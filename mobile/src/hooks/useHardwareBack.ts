import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Handles Android's Back button while `onBack` is set and the enclosing screen is focused.
 * The handler that was enabled last runs first.
 */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const navigation = useContext(NavigationContext);
  const onBackRef = useRef(onBack);
  const isEnabled = Platform.OS === 'android' && onBack !== undefined;

  useEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation && !navigation.isFocused()) return false;
      onBackRef.current?.();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, navigation]);
}
