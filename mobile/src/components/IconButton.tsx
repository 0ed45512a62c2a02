import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { cardSurface, colors, radii, sizes, type ColorName } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. It is not displayed. */
  label: string;
  variant?: 'square' | 'round' | 'plain';
  color?: ColorName;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'square',
  color = 'text',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { ...cardSurface, borderRadius: radii.control },
  round: { ...cardSurface, borderRadius: radii.pill },
  plain: { borderRadius: radii.control },
});
