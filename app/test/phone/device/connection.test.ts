import {
  installAppForEachTest,
  postPhoto,
  server,
  signIn,
} from '../support/installed-app';
import { device } from '../../../src/services/device';
import { noteResumed } from '../../../src/services/device/network';
import { thisPhone } from '../../../src/services/account/this-phone';
import { phoneSystem } from '../support/phone-system';

installAppForEachTest();
beforeEach(signIn);

test.each([
  ['wifi', false, 'wifi'],
  ['wifi', true, 'wifi'],
  ['ethernet', false, 'wifi'],
  ['vpn', false, 'wifi'],
  ['other', false, 'wifi'],
  ['vpn', true, 'mobile'],
  ['cellular', false, 'mobile'],
  ['none', false, 'none'],
  ['unknown', false, 'none'],
])('%s (expensive: %s) counts as %s', async (type, expensive, connection) => {
  phoneSystem.connect(type, { expensive });
  await postPhoto();
  expect(device.reachability.connection).toBe(connection);
  expect(server.messages).toHaveLength(connection === 'wifi' ? 1 : 0);
});

test('Wi-Fi that was joined with no event is found on return to the app', async () => {
  phoneSystem.connect('none');
  await postPhoto();
  phoneSystem.connect('wifi', { announced: false });
  await thisPhone.session.outbox.wake();
  expect(server.messages).toHaveLength(1);
});

test('Wi-Fi that was left with no event is noticed before anything is sent', async () => {
  phoneSystem.connect('cellular', { announced: false });
  await postPhoto();
  expect(server.requests).toHaveLength(1);
});

test('just after the app resumes, the last report of Wi-Fi is not trusted until the system has had a moment', async () => {
  noteResumed();
  const connection = device.reachability.checkConnection();
  setTimeout(() => phoneSystem.connect('cellular'), 50);
  expect(await connection).toBe('mobile');
});

test('no other host is asked whether there is a network', async () => {
  const probe = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error());
  phoneSystem.connect('cellular');
  await thisPhone.session.outbox.wake();
  expect(probe).not.toHaveBeenCalled();
});
