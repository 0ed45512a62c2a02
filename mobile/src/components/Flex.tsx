import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../theme';

interface FlexProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

interface RowProps extends FlexProps {
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify, flex }, style]}
      {...viewProps}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...flexProps }: RowProps): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...flexProps}
    />
  );
}
