/** The fields that Nodemailer adds to an error. */
interface SmtpError extends NodeJS.ErrnoException {
  command?: string;
  response?: string;
  responseCode?: number;
}

const isAboutThisMail = ({ code }: SmtpError): boolean =>
  code === 'EENVELOPE' || code === 'EMESSAGE';

/** The mail server has refused this e-mail for good. A wrong password or certificate, by contrast, can be mended. */
export function isPermanentFailure(error: unknown): boolean {
  const failure = error as SmtpError;
  return isAboutThisMail(failure) && (failure.responseCode ?? 0) >= 500;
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
