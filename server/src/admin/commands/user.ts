import { canonicalEmail, type Role } from '@care/contract';
import { randomUUID } from 'node:crypto';
import { SetupError } from '../../config/setup-error';
import type { Work } from '../../database/engine';
import { endSignIns, replacePassword } from '../../sign-in/account-access';
import { passwordHashOf } from '../../sign-in/password-hash';
import { askPassword } from '../ask-password';
import { withInstallation } from '../installation';
import { commitChange, dryRun } from '../records/change';
import type { Draft } from '../records/check-records';
import { membershipIn, statusOf } from '../records/merge-user';
import { refuseTakenId, storedSetting, storedUser } from '../records/stored';
import { writeRecords } from '../records/write-records';
import { print } from '../terminal';
import { checkFlags } from './from-flags';

interface Extras {
  askForPassword?: boolean;
  signOut?: boolean;
  mayBeNew?: boolean;
}

function saveUser(
  draft: Work<Draft<'users'>>,
  { askForPassword, signOut, mayBeNew }: Extras = {},
): Promise<Draft<'users'>> {
  const change: Work<Draft<'users'>> = async tx => {
    const user = await draft(tx);
    await writeRecords(tx, checkFlags({ users: [user] }));
    return user;
  };
  return withInstallation(
    async ({ database }) => {
      // The dry run spares the operator typing a password for a command that will fail.
      const hash =
        askForPassword &&
        (await hashOfAskedPassword(await dryRun(database, change)));
      return commitChange(database, async tx => {
        const user = await change(tx);
        if (hash) await replacePassword(tx, user.id, hash);
        if (signOut) await endSignIns(tx, user.id);
        return user;
      });
    },
    { mayBeNew },
  );
}

async function hashOfAskedPassword(user: Draft<'users'>): Promise<string> {
  const password = await askPassword();
  checkFlags({ users: [{ ...user, password }] });
  return passwordHashOf(password);
}

export async function addUser(flags: {
  email: string;
  name: string;
  id?: string;
  password: boolean;
}): Promise<void> {
  const { email, name, id = randomUUID() } = flags;
  await saveUser(
    async tx => {
      await refuseTakenId(tx, 'users', id);
      return { id, email, displayName: name, memberships: [] };
    },
    { askForPassword: flags.password, mayBeNew: true },
  );
  print(
    `Added the user ${email}: id ${id}. Give them a role with "member set".`,
  );
}

export async function changeUser(flags: {
  email: string;
  newEmail?: string;
  name?: string;
  newPassword?: true;
  signOut?: true;
}): Promise<void> {
  const { email } = await saveUser(
    async tx => {
      const user = await storedUser(tx, flags.email);
      const email = canonicalEmail(flags.newEmail ?? user.email);
      // A reset link dies with the address that it was sent to.
      if (email !== user.email)
        await tx
          .deleteFrom('resetLinks')
          .where('userId', '=', user.id)
          .execute();
      return { ...user, email, displayName: flags.name ?? user.displayName };
    },
    { askForPassword: flags.newPassword, signOut: flags.signOut },
  );
  const signedOut = flags.newPassword ?? flags.signOut;
  print(
    `Changed the user ${email}.${signedOut ? ' They are signed out on every device.' : ''}`,
  );
}

export async function setMember(flags: {
  email: string;
  setting: string;
  role?: Role;
  status?: string;
}): Promise<void> {
  const { email, memberships } = await saveUser(async tx => {
    const user = await storedUser(tx, flags.email);
    const { id: settingId } = await storedSetting(tx, flags.setting);
    const earlier = membershipIn(user, settingId);
    const role = flags.role ?? earlier?.role;
    if (!role) throw new SetupError('--role: a new member needs one.');
    const wasActive = earlier?.active ?? true;
    const active = flags.status ? flags.status === 'active' : wasActive;
    const others = user.memberships.filter(entry => entry !== earlier);
    return { ...user, memberships: [{ settingId, role, active }, ...others] };
  });
  for (const { settingId, role, active = true } of memberships)
    print(`${email} in ${settingId}: ${role}, ${statusOf(active)}.`);
}
