import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { buildEverything } from '../support/builds';
import { becomeProgram, giveUp, toolScript } from '../support/run';

function localAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal);
  return (
    found?.address ??
    giveUp("This computer is on no network. Join the phone's Wi-Fi first.")
  );
}

export default async function serveToPhone(expoArgs: string[]): Promise<void> {
  // The phone must be told one address, so "every address" will not do.
  const chosen = process.env.HOST;
  const host =
    chosen && !['0.0.0.0', '::'].includes(chosen) ? chosen : localAddress();
  process.env.HOST = host;
  buildEverything();
  const { demoUrl } = becomeProgram<{ demoUrl: Promise<string> }>('demo');

  const expo = spawn(
    process.execPath,
    [toolScript('expo'), 'start', ...expoArgs],
    {
      cwd: 'app',
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: await demoUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => expo.kill(signal));
  expo.on('exit', status => process.exit(status ?? 0));
}
