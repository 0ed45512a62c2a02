import { LANGUAGES, normalizeCode, type Language } from '@adey/core';
import { ContactField, EnumField, ParsedField } from '../common/fields';

export class RequestCodeDto {
  @ContactField()
  contact!: string;

  @EnumField(LANGUAGES, {
    optional: true,
    description: 'The language of the message when the contact has no account.',
  })
  language?: Language;
}

export class VerifyCodeDto {
  @ContactField()
  contact!: string;

  @ParsedField(normalizeCode, 'invalid', { example: '123456' })
  code!: string;
}
