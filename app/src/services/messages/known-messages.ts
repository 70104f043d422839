// What the app knows of one setting's messages. Each message is kept once and lists name it by its id,
// so a change shows in every list, in memory and on the device.
import type { StaffMessage } from '@care/contract';
import type { ListCache } from '../cache/lists';

const CACHE_NAME = 'messages';
/** The lists that were read last are cached. More could pass Android's limit for one value. */
const MOST_CACHED_LISTS = 24;

interface FirstPage {
  ids: string[];
  readAt: number;
}

export interface KnownMessages {
  byId: Record<string, StaffMessage>;
  /** By the name of the list. */
  firstPages: Record<string, FirstPage>;
}

interface CachedPage {
  name: string;
  readAt: number;
  messages: StaffMessage[];
}

export const idsOf = (messages: StaffMessage[]): string[] =>
  messages.map(({ id }) => id);

export const messagesOf = (known: KnownMessages, ids: string[]) =>
  [...new Set(ids)].flatMap(id => known.byId[id] ?? []);

export const withMessages = (
  known: KnownMessages,
  messages: StaffMessage[],
): KnownMessages => ({
  ...known,
  byId: {
    ...known.byId,
    ...Object.fromEntries(messages.map(message => [message.id, message])),
  },
});

export const withFirstPage = (
  known: KnownMessages,
  { name, readAt, messages }: CachedPage,
): KnownMessages => ({
  ...withMessages(known, messages),
  firstPages: { ...known.firstPages, [name]: { ids: idsOf(messages), readAt } },
});

export async function readKnownMessages(
  lists: ListCache,
  settingId: string,
): Promise<KnownMessages> {
  const saved = await lists.read<CachedPage>(settingId, CACHE_NAME);
  return (saved?.items ?? []).reduce(withFirstPage, {
    byId: {},
    firstPages: {},
  });
}

export function cacheKnownMessages(
  lists: ListCache,
  settingId: string,
  known: KnownMessages,
): Promise<unknown> {
  const pages: CachedPage[] = Object.entries(known.firstPages)
    .sort(([, a], [, b]) => b.readAt - a.readAt)
    .slice(0, MOST_CACHED_LISTS)
    .map(([name, { ids, readAt }]) => ({
      name,
      readAt,
      messages: messagesOf(known, ids),
    }));
  return lists.write(settingId, CACHE_NAME, pages);
}
