import {
  Body,
  Controller,
  ForbiddenException,
  Get,
  Module,
  Param,
  ParseIntPipe,
  Post,
  Query,
  type INestApplication,
} from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { Type } from 'class-transformer';
import { IsInt, IsString, ValidateNested } from 'class-validator';
import { ApiErrorFilter } from '../src/http/api-error.filter';
import { DtoPipe } from '../src/http/dto.pipe';
import { openServerLog } from '../src/logging/server-log';
import { HttpCaller } from './support/caller';
import { invalid, refused } from './support/suite';

class InnerDto {
  @IsString() name!: string;
}

class OuterDto {
  @ValidateNested() @Type(() => InnerDto) inner!: InnerDto;
}

class CountDto {
  @Type(() => Number) @IsInt() count!: number;
}

@Controller()
class ExampleController {
  @Get('plain/:id') plain(@Param('id') id: string, @Query() query: CountDto) {
    return { id, ...query };
  }

  @Get('piped/:id') piped(@Param('id', ParseIntPipe) id: string) {
    return { id };
  }

  @Post('nested') nested(@Body() body: OuterDto) {
    return body;
  }

  @Get('closed') closed() {
    throw new ForbiddenException();
  }
}

@Module({ controllers: [ExampleController] })
class ExampleModule {}

let app: INestApplication;
let caller: HttpCaller;

beforeAll(async () => {
  app = await NestFactory.create(ExampleModule, { logger: false });
  const log = openServerLog('info', { write() {} });
  app.useGlobalPipes(new DtoPipe()).useGlobalFilters(new ApiErrorFilter(log));
  await app.listen(0, '127.0.0.1');
  caller = new HttpCaller(await app.getUrl());
});
afterAll(() => app.close());

test('a plain parameter and a converted query arrive, without unknown fields', async () => {
  expect((await caller.get('/plain/a?count=2&other=1')).body).toEqual({
    id: 'a',
    count: 2,
  });
  expect(await caller.get('/plain/%00?count=2')).toMatchObject(invalid('id'));
});

test('a nested fault is named by its path', async () => {
  expect((await caller.post('/nested', { inner: { name: 1 } })).body).toEqual({
    code: 'invalid',
    field: 'inner',
    message: 'inner.name must be a string',
  });
});

test("Nest's own exceptions keep their status", async () => {
  expect(await caller.get('/closed')).toMatchObject(refused('forbidden'));
  expect((await caller.get('/piped/a')).body).toEqual({
    code: 'invalid',
    message: expect.stringContaining('numeric'),
  });
});
