import { LANGUAGES, MAX_NAME_LENGTH, type Language, type TrustedContactRequest } from '@adey/core';
import { BooleanField, EnumField, PhoneField, TextField } from '../../common/fields';

export class TrustedContactDto implements TrustedContactRequest {
  @TextField({ maxLength: MAX_NAME_LENGTH })
  name!: string;

  @PhoneField()
  phone!: string;

  @EnumField(LANGUAGES, { optional: true })
  language?: Language;
}

export class NightSharingDto {
  @BooleanField()
  sharesNightTrips!: boolean;
}
