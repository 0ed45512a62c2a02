import { LANGUAGES, type Language } from '@adey/core';
import { EnumField } from '../common/fields';

export class LegalPageQueryDto {
  @EnumField(LANGUAGES, { optional: true, description: 'Defaults to the Accept-Language header.' })
  lang?: Language;
}
