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
import { ApiBody, ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import type { SettingMember, SettingVisitor } from '../access/callers';
import { AlsoFromLockedPhone, Caller, OpenTo } from '../access/open-to';
import { Replies } from '../http/replies';
import {
  ApprovalDto,
  EditDto,
  MessageListQueryDto,
  RejectionDto,
  RemovalQueryDto,
  SubmissionDto,
} from './dto/message-requests.dto';
import {
  HistoryDto,
  MessagePageDto,
  NoteRecipientsDto,
  StaffMessageDto,
  UrgentReplyDto,
} from './dto/staff-message.dto';
import { MessageIdPipe } from './message-id.pipe';
import { MessageReadingService } from './message-reading.service';
import { ModerationService } from './moderation.service';
import { OwnMessagesService } from './own-messages.service';
import { SubmissionService } from './submission.service';

@Controller('messages')
export class StaffMessagesController {
  constructor(
    private readonly submission: SubmissionService,
    private readonly moderation: ModerationService,
    private readonly ownMessages: OwnMessagesService,
    private readonly reading: MessageReadingService,
  ) {}

  @Post()
  @OpenTo('setting_visitor')
  @AlsoFromLockedPhone()
  @Replies('Send a message; repeating it is safe', StaffMessageDto, 201)
  @ApiOkResponse({
    type: StaffMessageDto,
    description:
      'Already stored. Only `id` and `status` with the send token, if the author has left, or if the message was erased or corrected before it arrived.',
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
    'A list of messages. `review` pages by `after`, the others by `before`',
    MessagePageDto,
  )
  list(@Caller() member: SettingMember, @Query() query: MessageListQueryDto) {
    return this.reading.list(member, query);
  }

  @Get(':id')
  @OpenTo('take_part')
  @Replies('One message', StaffMessageDto)
  one(@Caller() member: SettingMember, @Param('id', MessageIdPipe) id: string) {
    return this.reading.one(member, id);
  }

  @Get(':id/history')
  @OpenTo('moderate')
  @Replies('Who did what to a message, oldest first', HistoryDto)
  async history(
    @Caller() admin: SettingMember,
    @Param('id', MessageIdPipe) id: string,
  ) {
    return { items: await this.reading.history(admin, id) };
  }

  @Get(':id/copies')
  @OpenTo('take_part')
  @Replies(
    'The families for whom this note is waiting or live',
    NoteRecipientsDto,
  )
  copies(
    @Caller() member: SettingMember,
    @Param('id', MessageIdPipe) id: string,
  ) {
    return this.reading.copies(member, id);
  }

  @Post(':id/urgent')
  @OpenTo('take_part')
  @Replies("Mark one's own pending message as urgent", UrgentReplyDto)
  markUrgent(
    @Caller() author: SettingMember,
    @Param('id', MessageIdPipe) id: string,
  ) {
    return this.ownMessages.markUrgent(author, id);
  }

  @Post(':id/withdraw')
  @OpenTo('take_part')
  @Replies("Take back one's own pending message", StaffMessageDto)
  withdraw(
    @Caller() author: SettingMember,
    @Param('id', MessageIdPipe) id: string,
  ) {
    return this.ownMessages.withdraw(author, id);
  }

  @Post(':id/seen')
  @OpenTo('take_part')
  @Replies('Note that the author has seen the rejection or removal')
  seen(
    @Caller() author: SettingMember,
    @Param('id', MessageIdPipe) id: string,
  ) {
    return this.ownMessages.markSeen(author, id);
  }

  @Patch(':id')
  @OpenTo('moderate')
  @Replies('Edit a pending or published message', StaffMessageDto)
  edit(
    @Caller() admin: SettingMember,
    @Param('id', MessageIdPipe) id: string,
    @Body() edit: EditDto,
  ) {
    return this.moderation.edit(admin, id, edit);
  }

  @Post(':id/approve')
  @OpenTo('moderate')
  @Replies('Publish a pending message', StaffMessageDto)
  approve(
    @Caller() admin: SettingMember,
    @Param('id', MessageIdPipe) id: string,
    @Body() approval: ApprovalDto,
  ) {
    return this.moderation.decide(admin, id, 'approve', approval);
  }

  @Post(':id/reject')
  @OpenTo('moderate')
  @Replies('Reject a pending message', StaffMessageDto)
  reject(
    @Caller() admin: SettingMember,
    @Param('id', MessageIdPipe) id: string,
    @Body() rejection: RejectionDto,
  ) {
    return this.moderation.decide(admin, id, 'reject', rejection);
  }

  @Delete(':id')
  @OpenTo('moderate')
  @Replies('Take a published message off its wall', StaffMessageDto)
  @ApiBody({ type: RejectionDto, required: false })
  takeDown(
    @Caller() admin: SettingMember,
    @Param('id', MessageIdPipe) id: string,
    @Query() query: RemovalQueryDto,
    @Body() { version, reason }: RejectionDto,
  ) {
    return this.moderation.decide(admin, id, 'remove', {
      version: query.version ? Number(query.version) : version,
      reason,
    });
  }
}
