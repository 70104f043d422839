// What an administrator may do with the messages that a colleague has left on the phone.
import { can, type StaffUser } from '@care/contract';
import { Failure } from '../failure';
import type { Draft } from '../outbox/draft';
import { isDraft, type OutboxItem } from '../outbox/item';
import type { Person } from './person';
import type { Turn } from './turn';

/** A colleague who has left something that will not be sent, in the settings that the unlocked person administers. */
export interface Colleague {
  id: string;
  name: string;
  /** The messages that the administrator may read. */
  stuck: OutboxItem[];
  /** All that removing their data would delete. */
  counts: { messages: number; drafts: number };
}

const administers = (admin: StaffUser) => (at: { settingId: string }) =>
  admin.memberships.some(
    ({ settingId, role }) =>
      settingId === at.settingId && can(role, 'moderate'),
  );

/** Undefined if there is nothing for this administrator to deal with. */
export function asColleague(
  { id, account, items }: Person,
  admin: StaffUser,
): Colleague | undefined {
  const { user, signInId } = account;
  const here = items.filter(administers(admin));
  const messages = here.filter(item => !isDraft(item));
  const stuck = messages.filter(
    item => item.status === 'rejected' || !signInId,
  );
  const hasLeft = ({ settingId }: OutboxItem) =>
    !signInId || !user.memberships.some(m => m.settingId === settingId);
  if (id === admin.id || (stuck.length === 0 && !here.some(hasLeft)))
    return undefined;
  const counts = {
    messages: messages.length,
    drafts: here.length - messages.length,
  };
  return { id, name: user.displayName, stuck, counts };
}

function stuckMessage(colleague: Person, admin: Turn, id: string): OutboxItem {
  const { stuck } = asColleague(colleague, admin.person.account.user) ?? {};
  const item = stuck?.find(one => one.id === id);
  if (!item) throw new Failure('not_found');
  return item;
}

/** Addresses for a stuck message's photos, in their order. Null stands for one that is gone. */
export async function photoUrisOf(colleague: Person, admin: Turn, id: string) {
  const { photos } = stuckMessage(colleague, admin, id).content;
  const { outbox } = await colleague.open();
  return Promise.all(photos.map(({ file }) => outbox.photoUri(file)));
}

/** Makes a stuck message a draft of the administrator's. The message is deleted only once the draft is stored. */
export async function moveToOwnDraft(
  colleague: Person,
  admin: Turn,
  id: string,
): Promise<Draft> {
  const item = stuckMessage(colleague, admin, id);
  // A crash can leave both the draft and the message, and only one of them may be sent.
  if (item.status === 'queued') await colleague.keepFromSending(item);
  const { outbox } = await colleague.open();
  const draft = await admin.session.outbox.drafts.takeOver(item, file =>
    outbox.photoUri(file),
  );
  try {
    await outbox.delete(id);
  } catch (error) {
    await draft.discard();
    throw error;
  }
  return draft;
}

/** Deletes a colleague's data for the administrator's settings. One who has nothing to do with another setting is signed out too. */
export async function removeDataOf(
  colleague: Person,
  admin: Turn,
): Promise<void> {
  const { user: adminUser } = admin.person.account;
  if (!asColleague(colleague, adminUser)) throw new Failure('not_found');
  const session = await colleague.open();
  const { outbox } = session;
  const isHere = administers(adminUser);
  const { signInId, user } = colleague.account;
  const memberships = signInId ? user.memberships : [];
  await Promise.all([
    ...colleague.items.filter(isHere).map(({ id }) => outbox.delete(id)),
    ...memberships.filter(isHere).map(m => session.forgetSetting(m.settingId)),
  ]);
  const { items, unreadable } = outbox.view();
  if (items.length + unreadable.length === 0 && memberships.every(isHere))
    await colleague.signOut();
}
