import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, type ColorName, type TextVariant } from '../theme';
import { AppText } from './AppText';
import { Row } from './Flex';

interface RatingLabelProps {
  /** Null is shown as "New". */
  rating: number | null;
  variant?: TextVariant;
  color?: ColorName;
}

export function RatingLabel({
  rating,
  variant = 'caption',
  color = 'textMuted',
}: RatingLabelProps): ReactElement {
  const { t } = useTranslation();
  const value = rating === null ? t('common.rating.new') : rating.toFixed(1);

  return (
    <Row
      accessible
      role="group"
      aria-label={rating === null ? value : t('common.rating.average', { value })}
      gap="xs"
    >
      <Star size={14} color={colors.brand} fill={colors.brand} />
      <AppText variant={variant} color={color}>
        {value}
      </AppText>
    </Row>
  );
}
