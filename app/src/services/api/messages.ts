import type {
  HistoryEntry,
  MessageEdit,
  MessageReceipt,
  NewMessage,
  NoteRecipients,
  Page,
  StaffMessage,
  UrgentReply,
  Verdict,
} from '@care/contract';
import {
  carries,
  isEmptyReply,
  type ApiRequest,
  type RequestControl,
  type Send,
} from './request';

type Known = Pick<StaffMessage, 'id' | 'settingId'>;

/** An echo of the request has the id too, but only our server adds a status. */
const isAbout =
  (id: string): ApiRequest['isOurs'] =>
  reply =>
    carries('id', 'status')(reply) && reply.data.id === id;

export function messageRoutes(send: Send) {
  const one = <Reply = StaffMessage>(
    method: ApiRequest['method'],
    { id, settingId }: Known,
    action = '',
    payload: Pick<ApiRequest, 'body' | 'query'> = {},
  ) =>
    send<Reply>({
      method,
      path: `/messages/${id}${action}`,
      settingId,
      ...payload,
      isOurs: isAbout(id),
    });

  const page = (settingId: string, path: string, query: ApiRequest['query']) =>
    send<Page<StaffMessage>>({
      method: 'GET',
      path,
      query,
      settingId,
      isOurs: carries('items'),
    });

  return {
    submit: (message: NewMessage, control: RequestControl) =>
      send<MessageReceipt>({
        method: 'POST',
        path: '/messages',
        settingId: message.settingId,
        body: message,
        ...control,
        isOurs: isAbout(message.id),
      }),
    read: (message: Known) => one('GET', message),
    edit: (message: Known, edit: MessageEdit) =>
      one('PATCH', message, '', { body: edit }),
    /** Sends the version of `message`, so that the verdict is on what was read. */
    decide: (message: StaffMessage, verdict: Verdict, reason?: string) =>
      verdict === 'remove'
        ? one('DELETE', message, '', {
            query: { version: String(message.version) },
            body: reason ? { reason } : undefined,
          })
        : one('POST', message, `/${verdict}`, {
            body: { version: message.version, reason },
          }),
    withdraw: (message: Known) => one('POST', message, '/withdraw'),
    markUrgent: (message: Known) =>
      one<UrgentReply>('POST', message, '/urgent'),
    /** The families that have this message or a copy of it. */
    copies: ({ id, settingId }: Known) =>
      send<NoteRecipients>({
        method: 'GET',
        path: `/messages/${id}/copies`,
        settingId,
        isOurs: carries('familyIds'),
      }),
    /** Oldest first. */
    async history({ id, settingId }: Known) {
      const { items } = await send<{ items: HistoryEntry[] }>({
        method: 'GET',
        path: `/messages/${id}/history`,
        settingId,
        isOurs: carries('items'),
      });
      return items;
    },
    markRejectionSeen: ({ id, settingId }: Known) =>
      send<void>({
        method: 'POST',
        path: `/messages/${id}/seen`,
        settingId,
        isOurs: isEmptyReply,
      }),
    awaitingReview: (settingId: string, after?: string) =>
      page(settingId, '/messages', { view: 'review', after }),
    /** With `q`, only those whose text, author or resident has each of its words. */
    handled: (settingId: string, before?: string, q?: string) =>
      page(settingId, '/messages', { view: 'handled', before, q }),
    /** The user's messages that were turned down and are not marked as seen, latest first. */
    unseen: (settingId: string, before?: string) =>
      page(settingId, '/messages', { view: 'unseen', before }),
    mine: (settingId: string, before?: string) =>
      page(settingId, '/messages', { view: 'mine', before }),
    /** A family's wall, or without one the community wall. */
    wall: (settingId: string, familyId?: string, before?: string) =>
      page(
        settingId,
        familyId === undefined
          ? '/walls/community'
          : `/walls/family/${encodeURIComponent(familyId)}`,
        { before },
      ),
  };
}
