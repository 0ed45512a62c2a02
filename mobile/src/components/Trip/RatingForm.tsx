import { countCharacters, MAX_RATING_COMMENT_LENGTH } from '@adey/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { setFormErrors } from '../../i18n';
import { rateTrip } from '../../store/tripActions';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { createTextRules } from '../fieldRules';
import { Column } from '../Flex';
import { FormError, FormField } from '../FormField';
import { StarInput } from '../StarInput';

interface RatingFormProps {
  tripId: string;
  /** The first name of the other party. Empty once that account is deleted. */
  name: string;
  withComment?: boolean;
  submitLabel?: string;
  /** Called once the rating is saved or skipped. Without it, the rating cannot be skipped. */
  onDone?: () => void;
}

const COMMENT_RULES = createTextRules({ minLength: 0, maxLength: MAX_RATING_COMMENT_LENGTH });

export function RatingForm({
  tripId,
  name,
  withComment,
  submitLabel,
  onDone,
}: RatingFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { stars: 0, comment: '' } });
  const { field: starsField } = useController({ control: form.control, name: 'stars' });
  const { errors, isSubmitting } = form.formState;
  const question = name
    ? t('trip.rating.question', { name })
    : t('trip.rating.questionWithoutName');

  const submitRating = form.handleSubmit(async ({ stars, comment }) => {
    try {
      if (stars > 0) await rateTrip(tripId, { stars, comment: comment.trim() || undefined });
      onDone?.();
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <Column>
      <Column gap="xs">
        <AppText role="heading" variant="heading" align="center">
          {question}
        </AppText>
        <StarInput label={question} value={starsField.value} onChange={starsField.onChange} />
        <AppText variant="caption" color="textMuted" align="center">
          {t('trip.rating.privacy')}
        </AppText>
      </Column>
      {withComment && starsField.value > 0 && (
        <FormField
          control={form.control}
          name="comment"
          label={t('trip.rating.comment')}
          hint={`${countCharacters(form.watch('comment'))} / ${MAX_RATING_COMMENT_LENGTH}`}
          multiline
          rules={COMMENT_RULES}
        />
      )}
      <FormError control={form.control} />
      <Button
        label={submitLabel ?? t('common.done')}
        disabled={!onDone && starsField.value === 0}
        loading={isSubmitting}
        onPress={submitRating}
      />
      {errors.root && onDone && (
        <Button variant="secondary" label={t('trip.rating.skip')} onPress={onDone} />
      )}
    </Column>
  );
}
