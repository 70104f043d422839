// The server's stand-in as a process of its own, since it cannot load under React Native's compiler.
// It does what `real-server.ts` asks of it.
const { transformFileSync } = require('@swc/core');
const { transform } = require('../../../../../server/jest.config');

const [[, compiler]] = Object.values(transform);
require.extensions['.ts'] = (module, file) => {
  const options = { ...compiler, module: { type: 'commonjs' } };
  module._compile(transformFileSync(file, options).code, file);
};

const { photoForm } = require('../../../../../server/test/support/caller');
const { plainJpeg } = require('../../../../../server/test/support/pictures');
const standIn = require('../../../../../server/test/support/stand-in');

const starting = standIn.startStandIn();

const JOBS = {
  async reset(server) {
    await server.reset();
    return standIn.PASSWORD;
  },

  messages: server => server.storedMessages(),

  async send(server, userId, text) {
    const user = Object.values(standIn.STAFF).find(({ id }) => id === userId);
    await (await server.signIn(user)).send({ text });
  },

  /** A photo arrives as its size, and is given pixels here. */
  async request(server, { method, path, headers, body, photo }) {
    const response = await fetch(server.url + path, {
      method,
      headers,
      body: photo
        ? photoForm(await plainJpeg(photo.width, photo.height))
        : JSON.stringify(body),
    });
    return {
      status: response.status,
      type: response.headers.get('content-type') ?? 'text/plain',
      body: Buffer.from(await response.arrayBuffer()),
    };
  },
};

process.on('message', async ({ id, job, args }) => {
  const answer = await JOBS[job](await starting, ...args).then(
    result => ({ id, result }),
    error => ({ id, error: String(error) }),
  );
  if (process.connected) process.send(answer);
});
process.on('disconnect', async () => (await starting).stop());
