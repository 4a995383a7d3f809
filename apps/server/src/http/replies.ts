import { errorReplySchema } from '@mendalong/shared/contracts/errors';
import { applyDecorators, HttpCode } from '@nestjs/common';
import { ApiDefaultResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { z } from 'zod';

const refusal = { description: 'A refusal', standardSchema: errorReplySchema };

export function Replies(schema: z.ZodType): MethodDecorator {
  return applyDecorators(
    HttpCode(200),
    ApiOkResponse({ standardSchema: schema }),
    ApiDefaultResponse(refusal)
  );
}

export function RepliesWithNothing(): MethodDecorator {
  return applyDecorators(HttpCode(204), ApiNoContentResponse(), ApiDefaultResponse(refusal));
}

export function RepliesWithFile(contentType: string): MethodDecorator {
  const content = { [contentType]: { schema: { type: 'string', format: 'binary' } } };
  return applyDecorators(ApiOkResponse({ content }), ApiDefaultResponse(refusal));
}
