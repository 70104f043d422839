// A list as its reader has it before them. Replies from the server change what is known of each message, but not its place.
import type { StaffMessage } from '@care/contract';
import { replaceEqualDeep } from '@tanstack/react-query';

export interface SteadyMessage {
  id: string;
  /** With the content that the reader has been shown. */
  read: StaffMessage;
  latest: StaffMessage;
  /** The server's last reply had it. */
  isListed: boolean;
  /** The reader had been shown other content before a colleague's edit. */
  wasChanged: boolean;
}

export interface SteadyList {
  /** The reply that was last taken in. */
  source: StaffMessage[] | undefined;
  messages: SteadyMessage[];
  /** Taken out by the reader's own verdict. An older reply must not bring them back. */
  droppedIds: string[];
  /** The next reply replaces the list instead of being merged into it. */
  isOpening: boolean;
}

/** Where the server's order puts messages that have only just arrived. */
export type Newcomers = 'first' | 'last';

const hold = (message: StaffMessage): SteadyMessage => ({
  id: message.id,
  read: message,
  latest: message,
  isListed: true,
  wasChanged: false,
});

const byId = (messages: StaffMessage[]) =>
  new Map(messages.map(message => [message.id, message]));

export const holdList = (
  source: StaffMessage[] | undefined,
  isOpening: boolean,
): SteadyList => ({
  source,
  messages: [...byId(source ?? []).values()].map(hold),
  droppedIds: [],
  isOpening,
});

export const hasUnreadEdit = ({ read, latest }: SteadyMessage): boolean =>
  latest.editedAt !== read.editedAt;

/** Returns `held` itself when nothing is new, so that its card need not render. */
function learn(
  held: SteadyMessage,
  message: StaffMessage,
  userId: string,
): SteadyMessage {
  if (message.version < held.latest.version) return held;
  const latest = replaceEqualDeep(held.latest, message);
  if (latest === held.latest) return held;
  const isOwnEdit =
    latest.editedBy === userId && latest.editedAt !== held.read.editedAt;
  if (isOwnEdit) return { ...held, latest, read: latest, wasChanged: false };
  const isSame = latest.version === held.read.version;
  return { ...held, latest, read: isSame ? latest : held.read };
}

export function mergeList(
  list: SteadyList,
  source: StaffMessage[],
  newcomers: Newcomers,
  userId: string,
): SteadyList {
  const listed = byId(source);
  const kept = list.messages.map(old => {
    const message = listed.get(old.id);
    const held = message ? learn(old, message, userId) : old;
    const isListed = message !== undefined;
    return held.isListed === isListed ? held : { ...held, isListed };
  });

  const known = new Set([...kept.map(({ id }) => id), ...list.droppedIds]);
  const newIn = (part: StaffMessage[]) =>
    [...byId(part).values()].filter(({ id }) => !known.has(id)).map(hold);
  // What follows the end of the last reply is a further page.
  const endId = list.source?.at(-1)?.id;
  const end = source.map(({ id }) => id).lastIndexOf(endId ?? '');
  const first =
    newcomers === 'first' ? newIn(end < 0 ? source : source.slice(0, end)) : [];
  first.forEach(({ id }) => known.add(id));
  const messages = [...first, ...kept, ...newIn(source)];
  return { ...list, source, messages };
}

const change = (
  list: SteadyList,
  id: string,
  changed: (held: SteadyMessage) => SteadyMessage,
): SteadyList => ({
  ...list,
  isOpening: false,
  messages: list.messages.map(held => (held.id === id ? changed(held) : held)),
});

export const withLatest = (
  list: SteadyList,
  message: StaffMessage,
  userId: string,
): SteadyList => change(list, message.id, held => learn(held, message, userId));

export const withRead = (
  list: SteadyList,
  message: StaffMessage,
  userId: string,
): SteadyList =>
  change(list, message.id, old => {
    const held = learn(old, message, userId);
    return { ...held, read: held.latest, wasChanged: hasUnreadEdit(held) };
  });

export const without = (list: SteadyList, id: string): SteadyList => ({
  ...list,
  isOpening: false,
  messages: list.messages.filter(held => held.id !== id),
  droppedIds: [...list.droppedIds, id],
});
