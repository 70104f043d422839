import { LIMITS, passwordProblem, SIGN_INS_PER_CHECK } from '@care/contract';
import { UUID_PATTERN } from '../../common/uuid';
import { Field, KeyField, Rule, TextField } from '../../http/fields';

/** Far past what a password may have, so that the answer to a longer guess is the usual one. */
const TYPED_PASSWORD = 1000;

export class EmailDto {
  @KeyField() email!: string;
}

export class EmailAndPasswordDto extends EmailDto {
  @TextField(TYPED_PASSWORD) password!: string;
}

export class RefreshTokenBodyDto {
  @KeyField() refreshToken!: string;
}

export class SendTokenDto {
  @KeyField({
    description: 'The SHA-256 of the refresh token, in lower-case hex',
  })
  sendToken!: string;
}

export class SignInIdDto {
  @KeyField({ description: "An access token's `sid` claim" }) signInId!: string;
}

export class SignInIdsDto {
  @Field(
    {},
    { type: [String], maxItems: SIGN_INS_PER_CHECK },
    Rule(
      `must be a list of 1 to ${SIGN_INS_PER_CHECK} UUIDs`,
      value =>
        Array.isArray(value) &&
        value.length > 0 &&
        value.length <= SIGN_INS_PER_CHECK &&
        value.every(id => typeof id === 'string' && UUID_PATTERN.test(id)),
    ),
  )
  signInIds!: string[];
}

export class ResetTokenDto {
  @KeyField({ description: 'From the reset link' }) token!: string;
}

export class NewPasswordDto extends ResetTokenDto {
  @Rule(
    `must have at least ${LIMITS.passwordCharactersMin} characters and at most ${LIMITS.passwordBytes} bytes`,
    value => passwordProblem(String(value)) === null,
  )
  @TextField(TYPED_PASSWORD)
  password!: string;
}
