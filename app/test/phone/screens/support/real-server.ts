import { fork } from 'node:child_process';
import { once } from 'node:events';
import { describedImage } from './image-files';

// It starts while the app's modules are still loading.
const child = fork(require.resolve('./server-child'), {
  serialization: 'advanced',
  execArgv: [],
});
// If every test of a file is filtered out, nothing calls `stop`. It then ends with this process.
child.unref();
child.channel.unref();

const waiting = new Map();
let lastId = 0;

child.on('message', ({ id, result, error }) => {
  const { resolve, reject } = waiting.get(id);
  waiting.delete(id);
  if (error) reject(new Error(error));
  else resolve(result);
});

const ask = (job: string, ...args) =>
  new Promise((resolve, reject) => {
    waiting.set(++lastId, { resolve, reject });
    child.send({ id: lastId, job, args });
  });

/** The real server with its tests' fictional people, reached by the app's native network layer. */
export const realServer = {
  password: '',
  /** The images that the app has sent as file parts. */
  uploads: [],

  async reset() {
    realServer.uploads = [];
    realServer.password = await ask('reset');
  },

  serve({ method, url, headers, body, parts }) {
    const { pathname, search } = new URL(url);
    const photo = parts && describedImage(parts[0].content);
    if (photo) realServer.uploads.push(photo);
    const path = pathname + search;
    return ask('request', { method, path, headers, body, photo });
  },

  messages: () => ask('messages'),

  /** A message to all from a colleague's phone. */
  send: (userId: string, text: string) => ask('send', userId, text),

  async stop() {
    child.disconnect();
    await once(child, 'exit');
  },
};
