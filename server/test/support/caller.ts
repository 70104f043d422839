import { SETTING_HEADER, type NewMessage } from '@care/contract';
import { randomUUID } from 'node:crypto';
import { PASSWORD, type TestUser } from './fixtures';
import { plainJpeg } from './pictures';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else a Buffer. */
  body: any;
}

/** Calls a server over HTTP with a fixed set of headers. It never throws for a status. */
export class HttpCaller {
  constructor(
    readonly url: string,
    readonly headers: Record<string, string> = {},
  ) {}

  /** A string or a form is sent as it is, anything else as JSON. */
  async call(method: string, path: string, body?: unknown): Promise<Reply> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(!isForm && { 'Content-Type': 'application/json' }),
        ...this.headers,
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = headers.get('content-type')?.includes('json');
    return { status, headers, body: isJson ? JSON.parse(`${bytes}`) : bytes };
  }

  get(path: string): Promise<Reply> {
    return this.call('GET', path);
  }

  post(path: string, body?: unknown): Promise<Reply> {
    return this.call('POST', path, body);
  }

  /** The items of all pages of a list. */
  async readAll(path: string, cursor = 'before'): Promise<any[]> {
    const items = [];
    const join = path.includes('?') ? '&' : '?';
    for (let next = ''; next !== null;) {
      const page = bodyOf(await this.get(`${path}${join}${cursor}=${next}`));
      items.push(...page.items);
      next = page.next;
    }
    return items;
  }
}

/** For steps that only prepare a test: throws unless the call succeeded. */
export function bodyOf({ status, body }: Reply) {
  if (status < 300) return body;
  throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
}

export function photoForm(bytes: Buffer | string, field = 'file'): FormData {
  const form = new FormData();
  const file = new Blob([Buffer.from(bytes)], { type: 'image/jpeg' });
  form.append(field, file, 'photo.jpg');
  return form;
}

/** A signed-in user in one setting. */
export class StaffCaller extends HttpCaller {
  constructor(
    url: string,
    readonly userId: string,
    readonly settingId: string,
    readonly tokens: { accessToken: string; refreshToken: string },
  ) {
    super(url, {
      Authorization: `Bearer ${tokens.accessToken}`,
      [SETTING_HEADER]: settingId,
    });
  }

  /** The same sign-in on another server. */
  at(url: string): StaffCaller {
    return new StaffCaller(url, this.userId, this.settingId, this.tokens);
  }

  /** A valid new message: personal if `fields` name a family. */
  draft(fields: Partial<NewMessage> = {}): NewMessage {
    return {
      id: randomUUID(),
      settingId: this.settingId,
      authorId: this.userId,
      kind: fields.familyId ? 'personal' : 'all',
      text: 'Tea in the garden',
      media: [],
      createdAt: new Date().toISOString(),
      ...fields,
    };
  }

  /** Returns the stored message. */
  async send(fields?: Partial<NewMessage>) {
    return bodyOf(await this.post('/messages', this.draft(fields)));
  }

  /** Returns the stored photo: a new one, unless bytes are given. */
  async upload(jpeg?: Buffer) {
    const form = photoForm(jpeg ?? (await plainJpeg()));
    return bodyOf(await this.post('/media', form));
  }

  approve(id: string, body?: object): Promise<Reply> {
    return this.post(`/messages/${id}/approve`, body);
  }

  reject(id: string, body?: object): Promise<Reply> {
    return this.post(`/messages/${id}/reject`, body);
  }

  edit(id: string, body: object): Promise<Reply> {
    return this.call('PATCH', `/messages/${id}`, body);
  }

  remove(
    id: string,
    { version, reason }: { version?: number; reason?: string } = {},
  ): Promise<Reply> {
    const query = version === undefined ? '' : `?version=${version}`;
    const body = reason === undefined ? undefined : { reason };
    return this.call('DELETE', `/messages/${id}${query}`, body);
  }

  withdraw(id: string): Promise<Reply> {
    return this.post(`/messages/${id}/withdraw`);
  }
}

export async function signInAt(
  url: string,
  { id, email }: Pick<TestUser, 'id' | 'email'>,
  settingId = 'maple',
): Promise<StaffCaller> {
  const reply = await new HttpCaller(url).post('/auth/sign-in', {
    email,
    password: PASSWORD,
  });
  return new StaffCaller(url, id, settingId, bodyOf(reply));
}
