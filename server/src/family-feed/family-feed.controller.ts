import {
  Controller,
  createParamDecorator,
  Get,
  Param,
  Query,
} from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import type { Request } from 'express';
import type { FeedReader } from '../access/callers';
import { OpenTo } from '../access/open-to';
import { invalidField } from '../common/api-error';
import { Replies } from '../http/replies';
import { PhotoQueryDto } from '../media/dto/photo-requests.dto';
import { jpegReply, RepliesWithJpeg } from '../media/jpeg-reply';
import { FeedPageDto, FeedQueryDto } from './dto/feed.dto';
import { FamilyFeedService } from './family-feed.service';
import type { FamilyPass } from './feed-scope';

const CODE_HEADER = 'X-Family-Code';

const Pass = createParamDecorator((_, context): FamilyPass => {
  const request = context.switchToHttp().getRequest<Request>();
  const familyCode = request.header(CODE_HEADER);
  if (!familyCode) throw invalidField(CODE_HEADER, 'is required');
  return { settingId: (request.user as FeedReader).settingId, familyCode };
});

@Controller('family')
@ApiHeader({ name: CODE_HEADER, required: true })
export class FamilyFeedController {
  constructor(private readonly feed: FamilyFeedService) {}

  @Get('wall')
  @OpenTo('feed_reader')
  @Replies('What one family may read, newest first', FeedPageDto)
  wall(@Pass() pass: FamilyPass, @Query() { before }: FeedQueryDto) {
    return this.feed.wall(pass, before);
  }

  @Get('media/:path')
  @OpenTo('feed_reader')
  @RepliesWithJpeg("A photo from that family's feed")
  async photo(
    @Pass() pass: FamilyPass,
    @Param('path') path: string,
    @Query() { size }: PhotoQueryDto,
  ) {
    return jpegReply(await this.feed.photo(pass, path, size));
  }
}
