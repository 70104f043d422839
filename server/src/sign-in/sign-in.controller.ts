import { Body, Controller, Post } from '@nestjs/common';
import { OpenTo } from '../access/open-to';
import { Replies } from '../http/replies';
import {
  AccessTokenDto,
  LiveSignInsDto,
  SignInReplyDto,
} from './dto/sign-in-replies.dto';
import {
  EmailAndPasswordDto,
  EmailDto,
  NewPasswordDto,
  RefreshTokenBodyDto,
  ResetTokenDto,
  SendTokenDto,
  SignInIdDto,
  SignInIdsDto,
} from './dto/sign-in-requests.dto';
import { PasswordResetService } from './password-reset.service';
import { SignInService } from './sign-in.service';

@Controller('auth')
export class SignInController {
  constructor(
    private readonly signIns: SignInService,
    private readonly resets: PasswordResetService,
  ) {}

  @Post('sign-in')
  @OpenTo('anyone')
  @Replies('Sign in', SignInReplyDto)
  signIn(@Body() { email, password }: EmailAndPasswordDto) {
    return this.signIns.signIn(email, password);
  }

  @Post('refresh')
  @OpenTo('anyone')
  @Replies('Get a new access token', AccessTokenDto)
  renew(@Body() { refreshToken }: RefreshTokenBodyDto) {
    return this.signIns.refresh(refreshToken);
  }

  @Post('sign-out')
  @OpenTo('anyone')
  @Replies('End a sign-in, with both its tokens')
  signOut(@Body() { refreshToken }: RefreshTokenBodyDto) {
    return this.signIns.signOut(refreshToken);
  }

  @Post('end-sign-in')
  @OpenTo('anyone')
  @Replies('End a sign-in whose tokens the device no longer has')
  endSignIn(@Body() { signInId }: SignInIdDto) {
    return this.signIns.end(signInId);
  }

  @Post('check-sign-ins')
  @OpenTo('anyone')
  @Replies('Find out which sign-ins and memberships still hold', LiveSignInsDto)
  async checkSignIns(@Body() { signInIds }: SignInIdsDto) {
    return { signIns: await this.signIns.liveAmong(signInIds) };
  }

  @Post('send-access')
  @OpenTo('anyone')
  @Replies(
    'Get an access token that can only upload and submit',
    AccessTokenDto,
  )
  sendAccess(@Body() { sendToken }: SendTokenDto) {
    return this.signIns.sendAccess(sendToken);
  }

  @Post('switch-user')
  @OpenTo('anyone')
  @Replies(
    'Limit a sign-in to sending, and get an access token for that',
    AccessTokenDto,
  )
  switchUser(@Body() { sendToken }: SendTokenDto) {
    return this.signIns.switchUser(sendToken);
  }

  @Post('forgot-password')
  @OpenTo('anyone')
  @Replies('E-mail a reset link, if the account exists')
  requestResetLink(@Body() { email }: EmailDto) {
    return this.resets.requestLink(email);
  }

  @Post('check-reset-link')
  @OpenTo('anyone')
  @Replies('Find out whether a reset link still works')
  checkResetLink(@Body() { token }: ResetTokenDto) {
    return this.resets.checkLink(token);
  }

  @Post('reset-password')
  @OpenTo('anyone')
  @Replies("Set a new password and end the user's sign-ins")
  setNewPassword(@Body() { token, password }: NewPasswordDto) {
    return this.resets.redeemLink(token, password);
  }
}
