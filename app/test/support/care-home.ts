import { readServerConfig } from '../../../server/src/config/server-config';
import { openServerLog } from '../../../server/src/logging/server-log';
import { startServer } from '../../../server/src/start-server';
import { startStandIn } from '../../../server/test/support/stand-in';

/** The server's side of a test: one stand-in for the file, reset before each test. */
export function careHome() {
  let successor = null;

  const home = {
    server: null,
    url: () => (successor ?? home.server).url,

    /** Requests now reach a new server, which has the database and photos and nothing else. */
    async restart() {
      const { database, storage } = home.server;
      const { dataDir } = storage;
      successor = await startServer({
        config: { ...readServerConfig({ PORT: '0' }), dataDir },
        database,
        log: openServerLog('silent'),
      });
    },

    /** All that the server holds, oldest first. Photos are given by width. */
    async messages() {
      return (await home.server.storedMessages()).map(message => ({
        id: message.id,
        status: message.status,
        authorId: message.authorId,
        settingId: message.settingId,
        familyId: message.familyId,
        text: message.text,
        widths: message.media.map(photo => photo.width),
      }));
    },

    /** A quick verdict on a message that awaits review, without an administrator's phone. */
    judge(id: string, status: 'published' | 'rejected') {
      const publishedAt =
        status === 'published' ? new Date().toISOString() : null;
      return home.server.database.write(tx =>
        tx
          .updateTable('messages')
          .set({ status, publishedAt, handledBy: 'ben' })
          .where('id', '=', id)
          .where('status', '=', 'pending_review')
          .execute(),
      );
    },

    async texts() {
      return (await home.messages()).map(({ text }) => text);
    },
  };

  beforeAll(async () => void (home.server = await startStandIn()));
  beforeEach(() => home.server.reset());
  afterEach(async () => {
    await successor?.stop();
    successor = null;
  });
  afterAll(() => home.server.stop());
  return home;
}
