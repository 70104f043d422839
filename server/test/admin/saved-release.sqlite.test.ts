// samples/1.0.0 is a backup of fictional data, made by that release. Every later one must open it, so never remake it.
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { PASSWORD } from '../support/fixtures';
import { familyAt, newOperator, signInWith } from './operator';

test('data saved by release 1.0.0 opens whole, and can be worked on', async () => {
  const operator = await newOperator();
  cpSync(join(__dirname, 'samples', '1.0.0'), join(operator.desk, 'backup'), {
    recursive: true,
  });
  expect(await operator.run('restore backup')).toContain(
    '5 messages and 1 photo',
  );
  const url = await operator.serve();
  const [ada, rita] = await Promise.all(
    ['ada@example.org', 'rita@example.org'].map(async email => {
      await operator.run(`user set --email ${email} --new-password`, PASSWORD);
      return signInWith(url, email, 'maple');
    }),
  );

  expect((await rita.get('/me')).body.memberships).toMatchObject([
    {
      settingName: 'Maple Example House',
      role: 'contributor',
      pendingCount: 1,
      unseenRejections: 1,
    },
  ]);
  expect((await ada.get('/residents')).body.items).toMatchObject([
    {
      lastName: 'Müller',
      birthDate: '1938-03-01',
      familyCode: 'ANNA2345',
      memberNames: ['Paul Müller'],
    },
    { firstName: 'Dora', status: 'deactivated' },
  ]);
  const [waiting, rejected, personal] = await rita.readAll(
    '/messages?view=mine',
  );
  expect(rejected).toMatchObject({
    status: 'rejected',
    rejectReason: 'Too short',
  });
  expect(personal).toMatchObject({
    status: 'published',
    editedBy: 'ada',
    version: 2,
  });
  expect(await operator.run(`messages history ${personal.id}`)).toMatch(
    /submitted.*\n.*edited.*"First wording"\n.*approved/,
  );
  for (const size of ['', '?size=thumb']) {
    const photo = await rita.get(`/media/${personal.media[0].path}${size}`);
    expect(await sharp(photo.body).raw().toBuffer()).toHaveLength(64 * 48 * 3);
  }

  await ada.approve(waiting.id);
  const key = await operator.run('feed-key create --setting maple');
  const feed = await familyAt(url, key, 'ANNA2345').readAll('/family/wall');
  expect(feed.map(post => post.text).sort()).toEqual([
    'Anna painted today 🎨',
    'News from the earlier system',
    'Still waiting',
  ]);
  expect(await operator.run('feed-key revoke --setting maple')).toContain(
    'Revoked 2 keys',
  );
});
