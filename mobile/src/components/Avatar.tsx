import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import { PrivatePhoto } from './PrivatePhoto';

interface AvatarProps {
  name: string;
  photoUrl: string | null | undefined;
  size?: number;
  /** Adds the brand-coloured ring. */
  highlighted?: boolean;
}

export function Avatar({ name, photoUrl, size = 56, highlighted }: AvatarProps): ReactElement {
  return (
    <View style={[styles.avatar, highlighted && styles.ring, { width: size, height: size }]}>
      <UserRound size={size / 2} color={colors.textMuted} />
      {photoUrl ? (
        <PrivatePhoto path={photoUrl} label={name} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  ring: { borderWidth: 2, borderColor: colors.brand },
});
