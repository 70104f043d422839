import { applyDecorators, StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';

const JPEG = 'image/jpeg';

export const jpegReply = (bytes: Buffer): StreamableFile =>
  new StreamableFile(bytes, { type: JPEG });

export const RepliesWithJpeg = (summary: string): MethodDecorator =>
  applyDecorators(
    ApiOperation({ summary }),
    ApiProduces(JPEG),
    ApiOkResponse({ schema: { type: 'string', format: 'binary' } }),
  );
