import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';

interface PlateProps {
  plate: string;
}

export function Plate({ plate }: PlateProps): ReactElement {
  return (
    <View style={styles.plate}>
      <AppText variant="heading" color="textInverse" align="center">
        {plate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.small,
    backgroundColor: colors.text,
  },
});
