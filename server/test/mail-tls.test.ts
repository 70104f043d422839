import { readServerConfig } from '../src/config/server-config';
import { openServerLog } from '../src/logging/server-log';
import { Mailer } from '../src/mail/mailer';
import { MAIL_FROM, mailServerForEachTest } from './support/mail-server';

const plain = mailServerForEachTest();
const withTls = mailServerForEachTest({ offersTls: true });

/** A connection to it reaches this machine's own listener, though by its name it is not loopback. */
const ELSEWHERE = '0.0.0.0';

function send(server: typeof plain, host: string, query = '') {
  const SMTP_URL = `smtp://office:secret@${host}:${server.port()}${query}`;
  const config = readServerConfig({ SMTP_URL, MAIL_FROM });
  const content = { subject: 'Test', lines: ['Hello'] };
  return new Mailer(config, openServerLog('silent')).send(
    { id: 'test', to: 'rita@example.org' },
    content,
  );
}

test('loopback needs no TLS', async () => {
  await send(plain, '127.0.0.1');
  expect(plain.inbox).toMatchObject([{ secure: false }]);
});

test('on loopback, a self-signed certificate stops nothing', async () => {
  await send(withTls, '127.0.0.1');
  expect(withTls.inbox).toHaveLength(1);
});

test.each([
  '',
  '?requireTLS=false',
  '?ignoreTLS=true',
  '?opportunisticTLS=true',
])(
  'any other host gets neither password nor e-mail without STARTTLS (URL ending in %j)',
  async query => {
    await expect(send(plain, ELSEWHERE, query)).rejects.toMatchObject({
      code: 'ETLS',
    });
    expect([plain.passwords, plain.inbox]).toEqual([[], []]);
  },
);

test('with STARTTLS it gets them, if its certificate is trusted', async () => {
  await expect(send(withTls, ELSEWHERE)).rejects.toMatchObject({
    code: 'ESOCKET',
  });
  expect(withTls.passwords).toEqual([]);
  await send(withTls, ELSEWHERE, '?tls.rejectUnauthorized=false');
  expect(withTls.inbox).toMatchObject([{ secure: true }]);
});
