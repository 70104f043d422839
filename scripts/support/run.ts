import { spawn, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';

/** Node's own `require`, from the project's root, where every command runs. */
export const requireFromRoot = createRequire(resolve('package.json'));

export interface RunOptions {
  cwd?: string;
  /** Added to ours; `undefined` unsets a variable. */
  env?: NodeJS.ProcessEnv;
  /** Keeps our standard output free for a result. */
  toStderr?: boolean;
  /** In milliseconds. A command that takes longer is ended, and fails. */
  timeLimit?: number;
}

/** Ends this command with a message that says what to do. */
export function giveUp(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs a JavaScript file to its end, with no shell. If it fails, so does this command. */
export function runNode(args: string[], options: RunOptions = {}): void {
  const { status, signal, error } = spawnSync(process.execPath, args, {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    stdio: ['inherit', options.toStderr ? 2 : 1, 2],
    timeout: options.timeLimit,
    killSignal: 'SIGKILL',
  });
  if (signal)
    giveUp(error ? 'Stopped: it took too long.' : `Stopped by ${signal}.`);
  if (error) throw error;
  if (status !== 0) process.exit(status);
}

const TOOL_PACKAGES = {
  eslint: 'eslint',
  expo: 'expo',
  jest: 'jest',
  playwright: '@playwright/test',
  prettier: 'prettier',
  tsc: 'typescript',
  tsx: 'tsx',
};
export type Tool = keyof typeof TOOL_PACKAGES;

/** The script behind a tool. The links in node_modules/.bin need a shell on Windows. */
export function toolScript(tool: Tool): string {
  const manifest = requireFromRoot.resolve(
    `${TOOL_PACKAGES[tool]}/package.json`,
  );
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8'));
  return join(dirname(manifest), typeof bin === 'string' ? bin : bin[tool]);
}

export function runTool(
  tool: Tool,
  args: string[],
  options?: RunOptions,
): void {
  runNode([toolScript(tool), ...args], options);
}

/** Runs a JavaScript file beside other work, and keeps what it prints so that outputs do not mix. */
export function runNodeQuietly(
  args: string[],
  options: Pick<RunOptions, 'cwd' | 'env'> = {},
): Promise<{ passed: boolean; output: string }> {
  const child = spawn(process.execPath, args, {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => chunks.push(chunk));
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('close', status =>
      resolve({
        passed: status === 0,
        output: Buffer.concat(chunks).toString(),
      }),
    );
  });
}

/** npm passes SIGTERM to its shell, and dash then ends without passing it on. */
function stopWithParent(): void {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
}

/** Starts a built program inside this process, so that signals reach it directly. Returns its exports. */
export function becomeProgram<Exports>(
  name: 'main' | 'admin' | 'demo',
): Exports {
  if (process.env.npm_lifecycle_event) stopWithParent();
  return requireFromRoot(`./server/dist/${name}.js`);
}
