import { tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import { staffApi } from '../api';
import { HttpClient } from '../api/http-client';
import type { Device } from '../device/ports';
import type { FailureCode } from '../failure';
import { Outbox } from '../outbox';
import { countItems } from '../outbox/counts';
import {
  countLeftBehind,
  readLeftBehind,
  type LeftBehind,
} from '../outbox/left-behind';
import { ownerPrefix } from '../storage/layout';
import { SignOutReports } from './sign-out-reports';
import { sendOnlyTokens } from './token-sources';
import type { SendOnly, TokenStore } from './token-store';

interface AbsentAuthorsParts {
  device: Device;
  tokens: TokenStore;
  /** Frees space when a record cannot be written. */
  evictCaches(): Promise<unknown>;
  /** How each request ended: null for success. */
  onOutcome(code: FailureCode | null): void;
  onChange(leftBehind: LeftBehind[]): void;
}

interface Sender {
  outbox: Outbox;
  close(): Promise<void>;
}

/** An entry that cannot be read now may be a queued message. */
function hasWork({ outbox }: Sender): boolean {
  const { items, unreadable } = outbox.view();
  return unreadable.length > 0 || countItems(items).queued > 0;
}

/**
 * Goes on sending for those who chose Switch user: each one's ordinary outbox, with their send token.
 * Nothing but counts leaves this class, so no screen can reach their messages or tokens.
 */
export class AbsentAuthors {
  /** By the author's id. */
  private readonly senders = new Map<string, Sender>();
  private readonly queue = new SerialQueue();
  private readonly reports: SignOutReports;
  private onDisk: LeftBehind[] = [];
  private announced = '';
  private isClosed = false;

  constructor(private readonly parts: AbsentAuthorsParts) {
    this.reports = new SignOutReports(parts.device, parts.tokens);
    this.reports.sendTokenRefused.listen(() => void this.refresh());
  }

  /** Starts and stops outboxes to match the stored send tokens, and counts again. It never fails. */
  refresh(): Promise<void> {
    return this.change(async () => {
      const { signedIn, former } = await this.parts.tokens.read();
      const wanted = former.flatMap(({ sendOnly }) => sendOnly ?? []);
      for (const id of [...this.senders.keys()])
        if (!wanted.some(({ author }) => author.id === id)) await this.stop(id);
      for (const sendOnly of wanted)
        if (!this.senders.has(sendOnly.author.id))
          await tolerate('Opening an outbox', this.start(sendOnly));
      for (const [id, sender] of [...this.senders])
        if (!hasWork(sender)) await this.finish(id);
      this.onDisk = await readLeftBehind(this.parts.device, signedIn?.owner);
    });
  }

  /** Resolves once their outbox has stopped, so that their own session may open it. */
  handBack(authorId: string): Promise<void> {
    return this.change(async () => {
      await this.stop(authorId);
      this.onDisk = this.onDisk.filter(left => left.authorId !== authorId);
    });
  }

  /** Tries everything, and resolves once nothing more can be done now. */
  async wake(): Promise<void> {
    await this.refresh();
    await Promise.all(
      [...this.senders.values()].map(({ outbox }) => outbox.wake()),
    );
    await this.queue.idle();
    await this.reports.send();
  }

  serverAnswered(): void {
    for (const { outbox } of this.senders.values())
      void outbox.serverAnswered();
    void this.reports.send();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.queue.run(async () => {
      for (const id of [...this.senders.keys()]) await this.stop(id);
    });
    await this.reports.close();
  }

  private change(job: () => Promise<void>): Promise<void> {
    return this.queue.run(async () => {
      if (this.isClosed) return;
      await tolerate('Sending after Switch user', job());
      this.announce();
      void this.reports.send();
    });
  }

  private async start({ author, sendToken }: SendOnly): Promise<void> {
    const { device, evictCaches, onOutcome } = this.parts;
    const http = new HttpClient(device, sendOnlyTokens(device, sendToken));
    http.outcomes.listen(onOutcome);
    http.expired.listen(() => {
      void this.change(() => this.finish(author.id));
      void this.refresh();
    });
    const outbox = await Outbox.open({
      device,
      owner: ownerPrefix(device.serverUrl, author.id),
      author,
      api: staffApi(http.send),
      cacheEvictors: { forPhoto: [], forRecord: [evictCaches] },
    });
    const unwatch = outbox.onChange(() => {
      this.announce();
      if (!hasWork(sender)) void this.refresh();
    });
    const sender: Sender = {
      outbox,
      async close() {
        unwatch();
        await Promise.all([outbox.close({ erase: false }), http.close()]);
      },
    };
    this.senders.set(author.id, sender);
    void tolerate('Sending', outbox.wake());
  }

  private async stop(authorId: string): Promise<void> {
    await this.senders.get(authorId)?.close();
    this.senders.delete(authorId);
  }

  private async finish(authorId: string): Promise<void> {
    await this.stop(authorId);
    await this.parts.tokens.dropSendToken(authorId);
  }

  private announce(): void {
    const live = [...this.senders.values()].flatMap(({ outbox }) =>
      countLeftBehind(outbox.view().items, 'sending'),
    );
    const leftBehind = [
      ...this.onDisk.filter(({ authorId }) => !this.senders.has(authorId)),
      ...live,
    ].sort((a, b) => a.authorName.localeCompare(b.authorName));
    const text = JSON.stringify(leftBehind);
    if (text === this.announced || this.isClosed) return;
    this.announced = text;
    this.parts.onChange(leftBehind);
  }
}
