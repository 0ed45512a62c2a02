import { MAX_PHOTO_BYTES } from '@adey/core';
import {
  applyDecorators,
  PayloadTooLargeException,
  UseInterceptors,
  type NestInterceptor,
} from '@nestjs/common';
import { FileFieldsInterceptor } from '@nestjs/platform-express';
import { ApiConsumes, ApiProperty } from '@nestjs/swagger';
import { catchError } from 'rxjs';
import { MULTIPART_FIELD_LIMITS } from '../common/multipart-limits';
import { Refusal } from '../common/refusal';

/** The value of `@UploadedFiles()`. It is undefined when the request is not multipart. */
export type UploadedPhotos<Field extends string> =
  Partial<Record<Field, Express.Multer.File[]>> | undefined;

const sizeRefusalInterceptor: NestInterceptor = {
  intercept: (_context, next) =>
    next.handle().pipe(
      catchError((error: unknown) => {
        if (!(error instanceof PayloadTooLargeException)) throw error;
        throw new Refusal('photo_too_large', `A photo has at most ${MAX_PHOTO_BYTES} bytes`);
      }),
    ),
};

/** Parses a multipart body that has at most one file in each of `fieldNames`. */
export function AcceptPhotos(...fieldNames: string[]): MethodDecorator {
  const fields = fieldNames.map((name) => ({ name, maxCount: 1 }));
  const limits = { ...MULTIPART_FIELD_LIMITS, fileSize: MAX_PHOTO_BYTES };
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    UseInterceptors(sizeRefusalInterceptor, FileFieldsInterceptor(fields, { limits })),
  );
}

/** Documents a file field. The handler reads the file from `@UploadedFiles()`. */
export function PhotoField(): PropertyDecorator {
  return ApiProperty({ type: 'string', format: 'binary', description: 'A JPEG, PNG or WebP.' });
}
