import { REFUSAL_STATUSES } from '@adey/core';
import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

const DESCRIPTION =
  'Times are ISO 8601 in UTC and money is whole birr. A list is `{items, next?}`, paged with ' +
  '`?cursor=`. `x-access` names the roles that a route admits. The response types are in core/src.';

/** Serves the reference at /docs and its document at /openapi.json. */
export function serveOpenApi(app: INestApplication): void {
  const config = new DocumentBuilder()
    .setTitle('Adey API')
    .setDescription(DESCRIPTION)
    .addBearerAuth()
    .addGlobalResponse({
      status: '4XX',
      description: 'A refusal. The app translates `code`.',
      schema: {
        type: 'object',
        required: ['code', 'message'],
        properties: {
          code: { type: 'string', enum: Object.keys(REFUSAL_STATUSES) },
          message: { type: 'string' },
          fields: { type: 'object', additionalProperties: { type: 'string' } },
        },
      },
    })
    .build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, config), {
    customSiteTitle: 'Adey API',
    jsonDocumentUrl: 'openapi.json',
    raw: ['json'],
    swaggerOptions: { showExtensions: true, validatorUrl: null },
  });
}
