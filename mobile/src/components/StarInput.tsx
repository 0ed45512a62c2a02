import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme';
import { Touchable } from './Touchable';

interface StarInputProps {
  /** The accessible name of the group. */
  label: string;
  /** 0 while nothing is selected. */
  value: number;
  onChange: (stars: number) => void;
}

const STAR_COUNTS = [1, 2, 3, 4, 5];

export function StarInput({ label, value, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('common.rating.stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Star
            size={44}
            strokeWidth={1.75}
            color={count <= value ? colors.brand : colors.outline}
            fill={count <= value ? colors.brand : colors.transparent}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', justifyContent: 'center' },
  star: {
    flexShrink: 1,
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
