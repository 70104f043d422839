import { Logger } from '@nestjs/common';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { droppingWhenFull } from '../src/logging/log-output';
import { HttpCaller } from './support/caller';
import { atOnce, homeForEachTest, storageForEachTest } from './support/suite';
import { eventually, freePort } from './support/waiting';

describe('Nest’s own', () => {
  const home = homeForEachTest();

  test('warnings and errors reach the log, and its chatter does not', () => {
    const before = home.standIn.logLines.length;
    const logger = new Logger('Router');
    logger.log('Mapped a route');
    logger.warn('Unsupported path');
    logger.error(new Error('Broken'));
    const lines = home.standIn.logLines
      .slice(before)
      .map(line => JSON.parse(line));
    expect(lines.filter(line => line.msg !== 'request')).toMatchObject([
      { level: 'warn', context: 'Router', msg: 'Unsupported path' },
      { level: 'error', error: { message: 'Broken' } },
    ]);
  });
});

describe('a reader that stalls', () => {
  let server: ChildProcess;
  afterEach(() => void server?.kill('SIGKILL'));
  const storage = storageForEachTest();

  test('holds up neither requests nor a stop', async () => {
    const PORT = String(await freePort());
    server = spawn(process.execPath, [join(__dirname, '../dist/main.js')], {
      stdio: ['ignore', 'pipe', 'ignore'],
      env: {
        PORT,
        DATA_DIR: storage.dataDir,
        DATABASE_URL: storage.databaseUrl ?? '',
      },
    });
    const caller = new HttpCaller(`http://127.0.0.1:${PORT}`);
    await once(server.stdout, 'readable');
    // Their lines are more than the pipe holds.
    for (let round = 0; round < 100; round++)
      await atOnce(30, () => caller.get('/me'));
    expect((await caller.get('/health')).status).toBe(200);
    server.kill('SIGTERM');
    await eventually(() => server.exitCode !== null);
    expect(server.exitCode).toBe(0);
  });

  test('costs 1 MB of memory at most, and is told how many lines it missed', async () => {
    const pipe = new PassThrough();
    const output = droppingWhenFull(pipe);
    for (let n = 0; n < 3000; n++) output.write(`${'1'.repeat(999)}\n`);
    expect(pipe.writableLength).toBeLessThan(1.01 * 1024 * 1024);

    let read = '';
    pipe.on('data', text => (read += text));
    await eventually(() => read.includes('dropped'));
    const lines = read.trim().split('\n');
    expect(JSON.parse(lines.pop()).dropped).toBe(3000 - lines.length);
  });
});
