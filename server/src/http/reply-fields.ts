// Describe replies on the OpenAPI page. A reply's class implements its wire type, so the two cannot drift apart.

import type { Page } from '@care/contract';
import type { Type } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';

export const TextOrNull = (format?: string): PropertyDecorator =>
  ApiProperty({ type: String, format, nullable: true });

export const OneOf = (choices: readonly string[]): PropertyDecorator =>
  ApiProperty({ type: String, enum: choices });

export function PageOf<Item>(item: Type<Item>): Type<Page<Item>> {
  class PageDto implements Page<Item> {
    @ApiProperty({ type: [item] }) items!: Item[];
    @TextOrNull() next!: string | null;
  }
  return PageDto;
}
