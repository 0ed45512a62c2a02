import type { RatingRecord } from '@adey/core';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Flex';
import { formatPersonName } from '../../../components/Operator/personName';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { colors } from '../../../theme';

interface RatingProps {
  rating: RatingRecord;
}

const STAR_VALUES = [1, 2, 3, 4, 5];

export function RatingStars({ rating: { stars } }: RatingProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row accessible role="img" aria-label={t('common.rating.stars', { count: stars })} gap="xxs">
      {STAR_VALUES.map((value) => (
        <Star
          key={value}
          size={16}
          color={value <= stars ? colors.brand : colors.outline}
          fill={value <= stars ? colors.brand : colors.transparent}
        />
      ))}
    </Row>
  );
}

export function RatingEntry({ rating }: RatingProps): ReactElement {
  const { formatDateTime } = useTimeFormat();

  return (
    <Column gap="xs">
      <RatingStars rating={rating} />
      {rating.comment ? <AppText variant="caption">{rating.comment}</AppText> : null}
      <AppText variant="small" color="textMuted">
        {`${formatPersonName(rating.author.name)} · ${formatDateTime(rating.createdAt)}`}
      </AppText>
    </Column>
  );
}
