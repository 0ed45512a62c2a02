import { REFUSAL_STATUSES, type FieldErrors, type RefusalBody, type RefusalCode } from '@adey/core';
import { HttpException } from '@nestjs/common';

/** An expected rejection of a request. Its HTTP status follows from `code`. */
export class Refusal extends HttpException {
  constructor(
    readonly code: RefusalCode,
    message: string,
    fields?: FieldErrors,
  ) {
    super({ code, message, fields } satisfies RefusalBody, REFUSAL_STATUSES[code]);
  }
}
