import { Body, Controller, Post } from '@nestjs/common';
import { OpenTo } from '../access/open-to';
import { Replies } from '../http/replies';
import { AccessTokenDto, SignInReplyDto } from './dto/sign-in-replies.dto';
import {
  EmailAndPasswordDto,
  EmailDto,
  NewPasswordDto,
  RefreshTokenBodyDto,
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

  @Post('forgot-password')
  @OpenTo('anyone')
  @Replies('E-mail a reset link, if the account exists')
  requestResetLink(@Body() { email }: EmailDto) {
    return this.resets.requestLink(email);
  }

  @Post('reset-password')
  @OpenTo('anyone')
  @Replies("Set a new password and end the user's sign-ins")
  setNewPassword(@Body() { token, password }: NewPasswordDto) {
    return this.resets.redeemLink(token, password);
  }
}
