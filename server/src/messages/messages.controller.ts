import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
  Res,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import type { SettingMember, SettingVisitor } from '../access/callers';
import { AlsoAfterSwitchUser, Caller, OpenTo } from '../access/open-to';
import { Replies } from '../http/replies';
import {
  ApprovalDto,
  EditDto,
  MessageListQueryDto,
  MessageParamDto,
  RejectionDto,
  SubmissionDto,
} from './dto/message-requests.dto';
import { MessagePageDto, StaffMessageDto } from './dto/staff-message.dto';
import { MessageReadingService } from './message-reading.service';
import { ModerationService } from './moderation.service';
import { SubmissionService } from './submission.service';

@Controller('messages')
export class StaffMessagesController {
  constructor(
    private readonly submission: SubmissionService,
    private readonly moderation: ModerationService,
    private readonly reading: MessageReadingService,
  ) {}

  @Post()
  @OpenTo('setting_visitor')
  @AlsoAfterSwitchUser()
  @Replies('Send a message; repeating it is safe', StaffMessageDto, 201)
  @ApiOkResponse({
    type: StaffMessageDto,
    description:
      'Already stored. An author who has left gets only `id` and `status`.',
  })
  async submit(
    @Caller() author: SettingVisitor,
    @Body() sent: SubmissionDto,
    @Res({ passthrough: true }) response: Response,
  ) {
    const { isNew, message } = await this.submission.submit(author, sent);
    if (!isNew) response.status(HttpStatus.OK);
    return message;
  }

  @Get()
  @OpenTo('take_part')
  @Replies(
    "The review queue (administrators; `after`) or one's own messages (`before`)",
    MessagePageDto,
  )
  list(@Caller() member: SettingMember, @Query() query: MessageListQueryDto) {
    return query.view === 'review'
      ? this.reading.reviewQueue(member, query.after)
      : this.reading.ownMessages(member, query.before);
  }

  @Get(':id')
  @OpenTo('take_part')
  @Replies('One message', StaffMessageDto)
  one(@Caller() member: SettingMember, @Param() { id }: MessageParamDto) {
    return this.reading.one(member, id);
  }

  @Post(':id/seen')
  @OpenTo('take_part')
  @Replies('Note that the author has seen the rejection')
  seen(@Caller() author: SettingMember, @Param() { id }: MessageParamDto) {
    return this.reading.markRejectionSeen(author, id);
  }

  @Patch(':id')
  @OpenTo('moderate')
  @Replies('Edit a pending or published message', StaffMessageDto)
  edit(
    @Caller() admin: SettingMember,
    @Param() { id }: MessageParamDto,
    @Body() edit: EditDto,
  ) {
    return this.moderation.edit(admin, id, edit);
  }

  @Post(':id/approve')
  @OpenTo('moderate')
  @Replies('Publish a pending message', StaffMessageDto)
  approve(
    @Caller() admin: SettingMember,
    @Param() { id }: MessageParamDto,
    @Body() approval: ApprovalDto,
  ) {
    return this.moderation.approve(admin, id, approval);
  }

  @Post(':id/reject')
  @OpenTo('moderate')
  @Replies('Reject a pending message', StaffMessageDto)
  reject(
    @Caller() admin: SettingMember,
    @Param() { id }: MessageParamDto,
    @Body() rejection: RejectionDto,
  ) {
    return this.moderation.reject(admin, id, rejection);
  }

  @Delete(':id')
  @OpenTo('moderate')
  @Replies('Take a published message off its wall', StaffMessageDto)
  takeDown(@Caller() admin: SettingMember, @Param() { id }: MessageParamDto) {
    return this.moderation.remove(admin, id);
  }
}
