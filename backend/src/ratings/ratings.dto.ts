import { MAX_RATING_COMMENT_LENGTH, type RatingRequest } from '@adey/core';
import { IntField, TextField } from '../common/fields';

export class RatingDto implements RatingRequest {
  @IntField({ min: 1, max: 5 })
  stars!: number;

  @TextField({ maxLength: MAX_RATING_COMMENT_LENGTH, multiline: true, optional: true })
  comment?: string;
}
