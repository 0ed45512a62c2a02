import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Row } from '../Flex';
import { Touchable } from '../Touchable';

export interface PlaceRowProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  subtitle?: string;
  warning?: string;
  /** Marks the row that the Enter key selects. */
  highlighted?: boolean;
  /** A separate control at the end of the row. */
  action?: ReactNode;
  onPress: () => void;
}

export function PlaceRow({
  icon: Icon,
  iconColor = 'textMuted',
  title,
  subtitle,
  warning,
  highlighted,
  action,
  onPress,
}: PlaceRowProps): ReactElement {
  return (
    <Row gap="xs" style={highlighted && styles.highlighted}>
      <Touchable onPress={() => onPress()} style={styles.target}>
        <View style={styles.icon}>
          <Icon size={sizes.icon} color={colors[iconColor]} />
        </View>
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
          {warning ? (
            <AppText variant="label" color="dangerText">
              {warning}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  highlighted: { borderRadius: radii.control, backgroundColor: colors.border },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  icon: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.border },
  text: { flex: 1 },
});
