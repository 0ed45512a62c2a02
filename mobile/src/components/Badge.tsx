import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tones[tone].surface }]}>
        <AppText variant="small" weight="bold" color={tones[tone].text}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width in both a row and a column.
  container: { flexDirection: 'row' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
