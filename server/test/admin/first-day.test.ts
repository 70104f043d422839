import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PASSWORD } from '../support/fixtures';
import {
  docBlocks,
  familyAt,
  newOperator,
  outcomeOf,
  printedBy,
  ROOT,
  signInWith,
  stopProcess,
} from './operator';

// Inside the project, as npm needs, but not its root: file names must follow the operator.
mkdirSync(join(ROOT, '.cache'), { recursive: true });
const folder = mkdtempSync(join(ROOT, '.cache', 'first-day-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('the documented first day leads from an empty folder to a post in the family feed', async () => {
  const operator = await newOperator();
  const [roster] = docBlocks('operator.md', 'First day', 'csv');
  writeFileSync(join(folder, 'roster.csv'), roster);
  const [serve, ...commands] = docBlocks('operator.md', 'First day', 'sh')
    .flatMap(block => block.trim().split('\n'))
    .filter(line => !line.startsWith('export DATA_DIR='));
  const type = (line: string) =>
    operator.start('sh', ['-c', `exec ${line}`], { cwd: folder });

  expect(serve).toBe('npm run serve');
  const server = type(serve);
  const [, url] = /"url":"(.+?)"/.exec(await printedBy(server, /"Listening"/));
  const printed = [];
  for (const command of commands) {
    const outcome = await outcomeOf(type(command), `${PASSWORD}\n`);
    expect({ command, ...outcome }).toMatchObject({ command, status: 0 });
    printed.push(outcome.stdout);
  }

  const [list, key] = printed.slice(-2);
  expect(key).toMatch(/^\S+\n$/);
  const admin = await signInWith(url, 'amara@example.org', 'linden');
  const [edith, gunther] = (await admin.get('/residents')).body.items;
  expect(gunther).toMatchObject({
    firstName: 'Günther',
    memberNames: ['Katrin Müller'],
  });
  expect(list).toContain(edith.familyCode);
  await admin.send({ text: 'For everyone' });
  await admin.send({ text: 'For Edith’s family', familyId: edith.familyId });
  const wallOf = async ({ familyCode }) =>
    (await familyAt(url, key, familyCode).readAll('/family/wall'))
      .map(post => post.text)
      .sort();
  expect(await wallOf(edith)).toEqual(['For Edith’s family', 'For everyone']);
  expect(await wallOf(gunther)).toEqual(['For everyone']);

  await stopProcess(server);
  await expect(fetch(`${url}/health`)).rejects.toThrow();
});
