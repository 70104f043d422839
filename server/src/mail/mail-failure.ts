/** The fields that Nodemailer adds to an error. */
interface SmtpError extends NodeJS.ErrnoException {
  command?: string;
  response?: string;
  responseCode?: number;
}

const isAboutThisMail = ({ code }: SmtpError): boolean =>
  code === 'EENVELOPE' || code === 'EMESSAGE';

/** The mail server wants a login or STARTTLS first. */
const LOGIN_MISSING = 530;

/** The mail server will never take this e-mail. A wrong login, certificate or sender, by contrast, can be mended. */
export function isPermanentFailure(error: unknown): boolean {
  const failure = error as SmtpError;
  const { command, responseCode = 0 } = failure;
  return (
    isAboutThisMail(failure) &&
    command !== 'MAIL FROM' &&
    responseCode >= 500 &&
    responseCode !== LOGIN_MISSING
  );
}

/** For the log. It leaves out a mail server's own words, which often repeat the address. */
export function describeMailFailure(error: unknown): object {
  const failure = error as SmtpError;
  const { code, command, responseCode, response, message } = failure;
  const mayQuote = response !== undefined || isAboutThisMail(failure);
  return {
    code,
    command,
    responseCode,
    reason: mayQuote ? undefined : message,
  };
}
