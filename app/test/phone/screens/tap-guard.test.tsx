import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { ActionButton } from '../../../src/components/basics/ActionButton';
import { STEADY_SCROLLER } from '../../../src/hooks/tap-guard/tap-guard';
import { useOverlay } from '../../../src/hooks/useOverlay';
import { Emitter } from '../../../src/utils/emitter';

const [, changeAppState] = AppState.addEventListener.mock.lastCall;
const onPress = jest.fn();
const focus = new Emitter();
const navigation = { addListener: (_, listener) => focus.listen(listener) };

/** The button lies this far down a list. */
let offsetInList: number;
let list;
const hostViews = {};

function Cover() {
  useOverlay(() => {});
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
function touch(meanwhile = () => {}, { name = 'Approve', pageX = 0 } = {}) {
  const point = { pageX, pageY: 0 };
  const handlers = () => screen.getByRole('button', { name }).props;
  const event = {
    persist() {},
    currentTarget: (hostViews[name] ??= {
      measure() {},
      getBoundingClientRect: () => ({
        left: pageX,
        right: pageX + 48,
        top: 0,
        bottom: 48,
      }),
    }),
    nativeEvent: { ...point, touches: [point], changedTouches: [point] },
  };
  handlers().onStartShouldSetResponderCapture?.(event);
  act(() => void handlers().onResponderGrant(event));
  meanwhile();
  act(() => handlers().onResponderRelease(event));
}

beforeEach(() => {
  jest.useFakeTimers();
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
  handlers().onLayout();
});

afterEach(() => {
  jest.runOnlyPendingTimers();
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
    'it has been pushed down': () => {
      offsetInList += 60;
      STEADY_SCROLLER.onContentSizeChange();
    },
    'its list has shrunk and scrolled back': () => {
      Object.assign(list, { scrollHeight: 1000, scrollTop: 400 });
      STEADY_SCROLLER.onContentSizeChange();
    },
    'its screen has been uncovered': () => focus.emit(),
    'a dialog over it has closed': rerenders(<Page covered />, <Page />),
    'it has become enabled': rerenders(<Page disabled />, <Page />),
    'it has come to act on something else': rerenders(<Page actsOn="next" />),
    'the app has returned from the camera': () => changeAppState('active'),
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

test('a move that no layout event has reported costs one touch', () => {
  wait(1000);
  offsetInList += 60;
  wait(1000);
  touch();
  expect(onPress).not.toHaveBeenCalled();
});

test('a control at rest runs no timer', () => {
  wait(1000);
  expect(jest.getTimerCount()).toBe(0);
});

describe('the second tap of a double tap', () => {
  const show = (...labels: string[]) =>
    render(
      <>
        {labels.map(label => (
          <ActionButton
            key={label}
            label={label}
            onPress={() => onPress(label)}
          />
        ))}
      </>,
    );
  const tap = (name: string, pageX = 0) => touch(undefined, { name, pageX });

  test('does not press a control that has come to lie under the finger', () => {
    show('Personal message');
    tap('Personal message');
    show('Anna');
    wait(450);
    tap('Anna', 20);
    expect(onPress.mock.calls).toEqual([['Personal message']]);
    wait(100);
    tap('Anna', 20);
    expect(onPress).toHaveBeenLastCalledWith('Anna');
  });

  test('does not slow typing on a pad', () => {
    show('1', '2');
    tap('1');
    tap('1');
    tap('2', 60);
    expect(onPress.mock.calls.flat()).toEqual(['1', '1', '2']);
  });
});
