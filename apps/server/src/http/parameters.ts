import { idSchema } from '@mendalong/shared/contracts/fields';
import { languageOf } from '@mendalong/shared/text/language';
import { createParamDecorator, Param } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

export function IdParam(name: string): ParameterDecorator {
  return Param(name, { schema: idSchema });
}

export const RequestLanguage = createParamDecorator((_data, context) =>
  languageOf(context.switchToHttp().getRequest<FastifyRequest>().headers['accept-language'])
);
