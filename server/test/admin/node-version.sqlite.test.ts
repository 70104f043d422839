import { writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { newOperator, outcomeOf, ROOT } from './operator';

async function helpOnNode(version: string) {
  const operator = await newOperator();
  operator.file(
    'pretend.js',
    `Object.defineProperty(process.versions, 'node', { value: '${version}' });`,
  );
  // Another Node may need other packages, which this test must not install.
  writeFileSync(join(operator.folder, 'npm'), '#!/bin/sh\n', { mode: 0o755 });
  const PATH = [operator.folder, operator.env.PATH].join(delimiter);
  const bootstrap = join(ROOT, 'scripts', 'bootstrap.js');
  return outcomeOf(
    operator.start(
      process.execPath,
      ['-r', './pretend.js', bootstrap, 'admin', '--help'],
      { env: { ...operator.env, PATH } },
    ),
  );
}

test.each(['18.20.8', '20.9.0', '20.19.3', '21.7.3', '22.12.0'])(
  'Node %s gets one clear message',
  async version => {
    expect(await helpOnNode(version)).toEqual({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(
        new RegExp(`^.* needs Node.js .* ${version}.*\n$`),
      ),
    });
  },
);

test.each(['20.19.4', '22.13.0', '24.0.0'])(
  'Node %s gets the command’s own output alone',
  async version => {
    expect(await helpOnNode(version)).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/^Usage: /),
    });
  },
);
