import {
  MAX_MESSAGE_LENGTH,
  MESSAGE_PHRASES,
  type MessagePhrase,
  type TripMessageRequest,
} from '@adey/core';
import { EnumField, TextField, UuidField } from '../../common/fields';

export class TripMessageDto implements TripMessageRequest {
  @UuidField()
  id!: string;

  @EnumField(MESSAGE_PHRASES, { optional: true, description: 'Send either phrase or text.' })
  phrase?: MessagePhrase;

  @TextField({ maxLength: MAX_MESSAGE_LENGTH, optional: true })
  text?: string;
}
