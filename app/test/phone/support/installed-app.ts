import { nativeHttp } from './native-http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { setImmediate } from 'node:timers/promises';
import { thisPhone } from '../../../src/services/account/this-phone';
import { phoneSystem } from './phone-system';

jest.mock('../../../src/services/device/server-url', () => ({
  serverUrl: 'https://care.example',
}));

/**
 * The real server cannot load under React Native's compiler, so this one stands in. It takes
 * every message, so that a repeat shows, and a photo's path is its content.
 */
export const server = {
  requests: [],
  messages: [],
  serve(request) {
    const { url, body, parts } = request;
    server.requests.push(request);
    if (url.endsWith('/auth/sign-in')) {
      const user = { id: 'bo', email: '', displayName: 'Bo', memberships: [] };
      const tokens = { accessToken: 'access', refreshToken: 'refresh' };
      return { status: 200, body: { ...tokens, user } };
    }
    if (url.endsWith('/auth/check-sign-ins')) {
      const signIns = body.signInIds.map(signInId => ({
        signInId,
        memberships: [],
      }));
      return { status: 200, body: { signIns } };
    }
    if (url.includes('/auth/'))
      return { status: 200, body: { accessToken: 'access' } };
    if (url.endsWith('/media')) {
      const photo = { path: parts[0].content, width: 8, height: 8 };
      return { status: 201, body: photo };
    }
    server.messages.push(body);
    return { status: 201, body: { id: body.id, status: 'pending_review' } };
  },
};

/** Nothing on the native side takes longer than the turn of the event loop that it began in. */
export const settle = () => setImmediate();

export async function restartApp() {
  await thisPhone.suspend();
  await thisPhone.restore();
  await settle();
}

export async function signIn() {
  await thisPhone.restore();
  await thisPhone.signIn('bo@example.org', 'any password');
}

/** Publishes a photo from the cache folder, where the picker leaves them. */
export async function postPhoto(content = 'a photo') {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write(content);
  const { outbox } = thisPhone.session;
  const draft = outbox.drafts.open({
    settingId: 'maple',
    settingName: 'Maple Example House',
    recipient: null,
  });
  const file = await draft.keepPhoto(picked.uri);
  const photo = { file, width: 8, height: 8, isCollage: false, path: null };
  await draft.change(() => ({ text: 'Tea in the garden', photos: [photo] }));
  await outbox.publish(draft);
  return draft.item;
}

export function emptyFolder(folder) {
  for (const entry of folder.list()) entry.delete();
}

/** Gives each test a newly installed app on Wi-Fi, with the real `services/device`. */
export function installAppForEachTest() {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await AsyncStorage.clear();
    [Paths.document, Paths.cache].forEach(emptyFolder);
    phoneSystem.keychain.clear();
    phoneSystem.screen = 'unlocked';
    phoneSystem.connect('wifi');
    Object.assign(server, { requests: [], messages: [] });
    nativeHttp.serve = server.serve;
  });
  afterEach(() => thisPhone.suspend());
}
