import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { ActionButton } from '../../../src/components/basics/ActionButton';
import { useCoversControls } from '../../../src/hooks/tap-guard/useTapGuard';
import { Emitter } from '../../../src/utils/emitter';

const onPress = jest.fn();
const focus = new Emitter();
const navigation = { addListener: (_, listener) => focus.listen(listener) };

/** The button lies this far down a list. */
let offsetInList: number;
let list;

function Cover() {
  useCoversControls();
  return null;
}

const Page = ({ covered = false, ...props }) => (
  <NavigationContext value={navigation}>
    <ActionButton guarded label="Approve" onPress={onPress} {...props} />
    {covered && <Cover />}
  </NavigationContext>
);

const wait = (time: number) => act(() => jest.advanceTimersByTime(time));
const handlers = () => screen.getByRole('button').props;

/** The events that React Native's responder system gives a view for a touch. */
function touch(meanwhile = () => {}) {
  const point = { pageX: 0, pageY: 0 };
  const event = {
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { ...point, touches: [point], changedTouches: [point] },
  };
  handlers().onStartShouldSetResponderCapture(event);
  act(() => void handlers().onResponderGrant(event));
  meanwhile();
  act(() => handlers().onResponderRelease(event));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener');
  onPress.mockClear();
  offsetInList = 900;
  list = { scrollTop: 500, scrollHeight: 2000, clientHeight: 600 };
  Object.assign(View.prototype, {
    parentElement: list,
    getBoundingClientRect: () => ({
      left: 0,
      top: offsetInList - list.scrollTop,
    }),
  });
  render(<Page />);
});

afterEach(() => {
  jest.useRealTimers();
});

test('a touch counts once the control has been there for 0.6 s', () => {
  wait(550);
  touch();
  expect(onPress).not.toHaveBeenCalled();
  wait(200);
  touch();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a touch that begins early does not count, however long it is held', () => {
  wait(300);
  touch(() => wait(2000));
  expect(onPress).not.toHaveBeenCalled();
});

test('a touch does not count if the control moves beneath it', () => {
  wait(1000);
  touch(() => (offsetInList += 20));
  expect(onPress).not.toHaveBeenCalled();
});

test('time in which the app was too busy to run does not count', () => {
  jest.setSystemTime(Date.now() + 5000);
  touch();
  expect(onPress).not.toHaveBeenCalled();
});

const rerenders =
  (...pages) =>
  () =>
    pages.forEach(page => {
      wait(1000);
      screen.rerender(page);
    });

test.each(
  Object.entries({
    'it has been pushed down': () => (offsetInList += 60),
    'its list has shrunk and scrolled back': () =>
      Object.assign(list, { scrollHeight: 1000, scrollTop: 400 }),
    'its screen has been uncovered': () => focus.emit(),
    'a dialog over it has closed': rerenders(<Page covered />, <Page />),
    'it has become enabled': rerenders(<Page disabled />, <Page />),
    'it has come to act on something else': rerenders(<Page actsOn="next" />),
    'the app has returned from the camera': () =>
      AppState.addEventListener.mock.lastCall[1]('active'),
    'it has been pressed': () => touch(),
  }),
)('the wait begins again when %s', (_, disturb) => {
  wait(1000);
  disturb();
  onPress.mockClear();
  wait(500);
  touch();
  expect(onPress).not.toHaveBeenCalled();
  wait(300);
  touch();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the user’s own scrolling, even past the end, is no reason to wait', () => {
  wait(1000);
  for (const scrollTop of [700, 1450, 1400]) {
    list.scrollTop = scrollTop;
    wait(50);
  }
  touch();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('VoiceOver, TalkBack and a keyboard work at once, but not on a disabled control', () => {
  const pressWithoutTouch = () => {
    handlers().onAccessibilityTap();
    handlers().onClick({ nativeEvent: {} });
  };
  pressWithoutTouch();
  expect(onPress).toHaveBeenCalledTimes(2);
  screen.rerender(<Page disabled />);
  pressWithoutTouch();
  expect(onPress).toHaveBeenCalledTimes(2);
});
