import { Controller, Get, Param, Post, Query, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Request } from 'express';
import type { SettingMember } from '../access/callers';
import { AlsoFromLockedPhone, Caller, OpenTo } from '../access/open-to';
import { Replies } from '../http/replies';
import { PhotoQueryDto, PhotoUploadDto } from './dto/photo-requests.dto';
import { UploadedPhotoDto } from './dto/photo.dto';
import { jpegReply, RepliesWithJpeg } from './jpeg-reply';
import { PhotoReadingService } from './photo-reading.service';
import { PhotoStoreService } from './photo-store.service';

@Controller('media')
export class MediaController {
  constructor(
    private readonly store: PhotoStoreService,
    private readonly reading: PhotoReadingService,
  ) {}

  @Post()
  @OpenTo('take_part')
  @AlsoFromLockedPhone()
  @ApiConsumes('multipart/form-data')
  @ApiBody({ type: PhotoUploadDto })
  @Replies('Upload a JPEG for a message', UploadedPhotoDto, 201)
  upload(@Caller() member: SettingMember, @Req() request: Request) {
    return this.store.addUpload(request, member);
  }

  @Get(':path')
  @OpenTo('take_part')
  @RepliesWithJpeg('A photo, in full or in a smaller size')
  async photo(
    @Caller() member: SettingMember,
    @Param('path') path: string,
    @Query() { size }: PhotoQueryDto,
  ) {
    return jpegReply(await this.reading.read(member, path, size));
  }
}
