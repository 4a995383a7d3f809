import { Controller, Get, Param, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { AllowPublic } from '../../access/access';

const fileNameSchema = z.string().regex(/^[\w-]+\.(png|jpg)$/);

@Controller('logos')
export class LogosController {
  /** Public, because Join shows the logo before anyone has signed in. A new logo gets a new name. */
  @Get(':fileName')
  @AllowPublic()
  send(
    @Param('fileName', { schema: fileNameSchema }) fileName: string,
    @Res() reply: FastifyReply
  ): void {
    reply.sendFile(`logos/${fileName}`, { maxAge: '365d', immutable: true });
  }
}
