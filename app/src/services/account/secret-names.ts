// A keychain cannot list its entries, and iOS keeps them when the app is removed. So one entry lists the people's.
import { tolerate } from '../../utils/log';
import type { Device } from '../device/ports';
import { digestOf } from './encryption';

type Keychain = Pick<Device, 'secrets' | 'serverUrl'>;

const shortDigestOf = (text: string) => digestOf(text).slice(0, 16);
const listName = (serverUrl: string) => `people-${shortDigestOf(serverUrl)}`;

/** The name of the secret that holds a person's credentials. */
export const secretNameOf = (owner: string): string => shortDigestOf(owner);

async function readList({ secrets, serverUrl }: Keychain): Promise<string[]> {
  return (await secrets.read(listName(serverUrl)))?.split(' ') ?? [];
}

/** Adds a secret to the list. Failing to do so must not stop a sign-in. */
export function listSecret(device: Keychain, name: string): Promise<void> {
  const add = (names: string[]) =>
    names.includes(name) ? undefined : writeList(device, [...names, name]);
  return tolerate('Listing a secret', readList(device).then(add));
}

/** Deletes the credentials of everyone but these owners. */
export async function clearSecretsExcept(
  device: Keychain,
  owners: string[],
): Promise<void> {
  const wanted = owners.map(secretNameOf);
  const names = await readList(device);
  const unwanted = names.filter(name => !wanted.includes(name));
  if (unwanted.length === 0) return;
  for (const name of unwanted) await device.secrets.clear(name);
  await writeList(
    device,
    names.filter(name => wanted.includes(name)),
  );
}

const writeList = ({ secrets, serverUrl }: Keychain, names: string[]) =>
  names.length > 0
    ? secrets.write(listName(serverUrl), names.join(' '))
    : secrets.clear(listName(serverUrl));
