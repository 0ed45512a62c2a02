import { LANGUAGES, MAX_NAME_LENGTH, type Language, type SignUpRequest } from '@adey/core';
import { EnumField, PhoneField, TextField } from '../common/fields';
import { PhotoField } from '../photos/photo-upload';

export class SignUpDto implements SignUpRequest {
  @EnumField(['passenger', 'driver'])
  role!: SignUpRequest['role'];

  @TextField({ maxLength: MAX_NAME_LENGTH })
  name!: string;

  @PhoneField({ description: 'A number to call. Only the verified contact signs in.' })
  phone!: string;

  @EnumField(LANGUAGES, { optional: true })
  language?: Language;
}

export class UpdateAccountDto {
  @TextField({ minLength: 1, maxLength: MAX_NAME_LENGTH, optional: true })
  name?: string;

  @PhoneField({ optional: true })
  phone?: string;

  @EnumField(LANGUAGES, { optional: true })
  language?: Language;
}

export class AccountPhotoDto {
  @PhotoField()
  photo?: never;
}
