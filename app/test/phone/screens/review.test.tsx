import {
  killAndReopenApp,
  openAppAs,
  runAppForEachTest,
} from './support/running-app';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import {
  requestPermissionsAsync,
  setBadgeCountAsync,
} from 'expo-notifications';
import { Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Emitter } from '../../../src/utils/emitter';
import { nativeHttp } from '../support/native-http';
import { phoneSystem } from '../support/phone-system';
import { realServer } from './support/real-server';
import { control, fill, see, tap } from './support/user';

runAppForEachTest();

function dropWifi() {
  nativeHttp.serve = () => Promise.reject(new Error('No route'));
  phoneSystem.connect('none');
}

const iconShows = (count: number) =>
  waitFor(() => expect(setBadgeCountAsync).toHaveBeenLastCalledWith(count));

describe('a message that awaits review', () => {
  beforeEach(async () => {
    await realServer.send('cody', 'Bingo on Friday');
    await openAppAs('ada');
    await iconShows(1);
    await tap('Pending, 1 to review');
  });

  test('is approved with a buzz, and leaves the icon’s badge', async () => {
    await tap('Approve');
    await see('Published');
    expect(notificationAsync.mock.calls).toEqual([['success']]);
    await iconShows(0);
  });

  test('is rejected with its reason and another buzz', async () => {
    await tap('Reject');
    await fill('Reason (optional)', 'It is on Saturday');
    const dialog = within(screen.UNSAFE_getByType(Modal));
    await tap('Reject', dialog);
    await see('Rejected');
    expect(notificationAsync.mock.calls).toEqual([['warning']]);
    expect(await realServer.messages()).toMatchObject([
      { status: 'rejected', rejectReason: 'It is on Saturday' },
    ]);
  });

  test('is asked about in a dialog that scrolls clear of the status bar', async () => {
    useSafeAreaInsets.mockReturnValue({
      top: 59,
      bottom: 34,
      left: 0,
      right: 0,
    });
    await tap('Reject');
    await see('Reject this message?');
    const dialog = within(screen.UNSAFE_getByType(Modal));
    expect(dialog.UNSAFE_getByType(ScrollView).props.style).toMatchObject({
      marginTop: 59,
      marginBottom: 34,
    });
    await tap('Cancel');
  });

  test('is found under Handled once approved, with its history, and removed there', async () => {
    await tap('Approve');
    await see('Nothing waiting');
    await tap('Handled');
    await tap(/History/);
    await see('Sent by Cody Example');
    await tap('Remove');
    await fill('Reason (optional)', 'Wrong day');
    await tap('Remove', within(screen.UNSAFE_getByType(Modal)));
    await see('Reason: Wrong day');
    expect(await realServer.messages()).toMatchObject([{ status: 'removed' }]);
  });

  test('gives no buzz when the approval fails', async () => {
    await control('Approve');
    nativeHttp.serve = () => {
      dropWifi();
      return nativeHttp.serve();
    };
    await tap('Approve');
    await see('The server cannot be reached.');
    await see('Connect to moderate');
    expect(notificationAsync).not.toHaveBeenCalled();
  });
});

/** Changes the server's replies to these requests, for a state that takes a restore or a mail server to reach. */
function changeReplies(url: RegExp, change) {
  nativeHttp.serve = async request => {
    const reply = await realServer.serve(request);
    if (!url.test(request.url)) return reply;
    const body = JSON.stringify(change(JSON.parse(String(reply.body))));
    return { ...reply, body };
  };
}

test('a card from before a restore says so', async () => {
  await realServer.send('cody', 'Bingo on Friday');
  changeReplies(/view=review/, ({ items: [message], next }) => ({
    items: [{ ...message, beforeRestore: true }],
    next,
  }));
  await openAppAs('ada');
  await tap('Pending, 1 to review');
  await see(/From before a restore. Cody Example may have taken it back/);
});

test.each([
  [0, 'An e-mail goes to Ada Example.'],
  [7, 'An e-mail goes to Ada Example within 7 minutes.'],
])(
  'Mark urgent says whom the e-mail goes to, in %i minutes',
  async (emailInMinutes, told) => {
    await realServer.send('cody', 'Outbreak');
    changeReplies(/urgent$/, reply => ({
      ...reply,
      emailTo: ['Ada Example'],
      emailInMinutes,
    }));
    await openAppAs('cody');
    await tap(/^Pending/);
    await tap('Mark urgent');
    await see(told);
    await see('If it cannot wait, please telephone.');
  },
);

describe('a live post', () => {
  beforeEach(async () => {
    await realServer.send('ada', 'Concert at 3');
    await openAppAs('ada');
    await tap('Community wall');
    await see('Concert at 3');
  });

  test('that is removed in Handled is gone from the cached wall', async () => {
    expect(screen.queryByText(/Last updated/)).toBeNull();
    await tap('Back');
    await tap('Pending');
    await tap('Handled');
    await tap('Remove');
    await tap('Remove', within(screen.UNSAFE_getByType(Modal)));
    await see(/Removed by Ada Example/);

    dropWifi();
    await tap('Back');
    await tap('Community wall');
    await see(/Last updated/);
    await see('No messages yet');
  });

  test.each([
    ['arrived', 'Changes saved', 'Concert at 4'],
    ['was lost', /were not saved/, 'Concert at 3'],
  ])(
    'whose edit %s as the Wi-Fi dropped may be saved, until the app finds out',
    async (fate, told, text) => {
      await tap('More actions');
      await tap('Edit');
      await fill('Message', 'Concert at 4');
      nativeHttp.serve = async request => {
        if (request.method !== 'PATCH') return realServer.serve(request);
        if (fate === 'arrived') await realServer.serve(request);
        dropWifi();
        throw new Error('No route');
      };
      await tap('Save changes');
      await see(/may have been saved/);
      await tap('Back');
      await see('Leave before it is certain?');
      await tap('Keep editing');

      nativeHttp.serve = realServer.serve;
      phoneSystem.connect('wifi');
      await see(told);
      expect(await realServer.messages()).toMatchObject([{ text }]);
    },
  );
});

describe('the review badge', () => {
  const notices = new Emitter();
  const push = { register: async () => {}, onNotification: notices.listen };
  const notify = (settingId: string, reviewCount: number) =>
    act(() => notices.emit({ settingId, reviewCount }));

  test('follows the gateway on the tile and the icon, for the user’s own settings', async () => {
    await openAppAs('ada', { push });
    notify('maple', 3);
    notify('willow', 5);
    expect(await control('Pending, 3 to review')).toBeVisible();
    await iconShows(3);

    notify('maple', 0);
    expect(await control('Pending')).toBeVisible();
    await iconShows(0);
  });

  test('is asked about once, and a refusal leaves the tile’s badge working', async () => {
    requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await openAppAs('ada', { push });
    await iconShows(0);
    await killAndReopenApp({ push });
    await control('Pending');

    notify('maple', 2);
    expect(await control('Pending, 2 to review')).toBeVisible();
    await iconShows(2);
    expect(requestPermissionsAsync.mock.calls).toEqual([
      [{ ios: { allowBadge: true } }],
    ]);
  });

  test('is never asked about of someone who does not review', async () => {
    await openAppAs('rita', { push });
    await iconShows(0);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('leaves the icon when the next person takes the phone', async () => {
    await openAppAs('ada', { push });
    notify('maple', 4);
    await iconShows(4);
    await tap('Settings');
    await tap(/^Switch user/);
    expect(await control('Someone else')).toBeVisible();
    await iconShows(0);
  });
});
