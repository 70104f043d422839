import { applyDecorators, HttpCode, type Type } from '@nestjs/common';
import { ApiOperation, ApiResponse } from '@nestjs/swagger';

/** Sets a route's status on success and describes the route on the OpenAPI page. Without a type the status is 204. */
export const Replies = (
  summary: string,
  type?: Type,
  status = type ? 200 : 204,
): MethodDecorator =>
  applyDecorators(
    HttpCode(status),
    ApiOperation({ summary }),
    ApiResponse({ status, type }),
  );
